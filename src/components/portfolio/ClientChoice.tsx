import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRow } from '@/hooks/useSalon';

import { ClientPickerSheet } from '../client/ClientPickerSheet';
import { PersonRow } from '../client/PersonRow';
import { IconButton } from '../common/IconButton';
import { ListRow, RowGroup } from '../common/Rows';
import { Labelled } from '../form/Labelled';
import { DoNotPostBadge } from './DoNotPostBadge';

interface ClientChoiceProps {
  /** Empty for nobody. */
  clientId: string;
  onChange: (clientId: string) => void;
}

export function ClientChoice({ clientId, onChange }: ClientChoiceProps) {
  const { t } = useTranslation();
  const client = useRow('clients', clientId);
  const [isPicking, setIsPicking] = useState(false);
  const pick = () => setIsPicking(true);
  return (
    <Labelled label={t('portfolio.form.client')}>
      <RowGroup>
        {client ? (
          <PersonRow
            client={client}
            badges={client.doNotPost && <DoNotPostBadge />}
            trailing={
              <IconButton
                icon="close"
                label={t('portfolio.form.noClient')}
                onPress={() => onChange('')}
              />
            }
            onPress={pick}
          />
        ) : (
          <ListRow icon="account-search-outline" title={t('clients.picker.title')} onPress={pick} />
        )}
      </RowGroup>
      {isPicking && (
        <ClientPickerSheet
          canCreate
          onPick={({ id }) => {
            onChange(id);
            setIsPicking(false);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Labelled>
  );
}
