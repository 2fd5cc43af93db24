import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSalonParts, useSetting } from '@/hooks/useSalon';
import { clientsByName } from '@/rules/client/nameOrder';
import { searchClients } from '@/rules/client/search';
import { rankMergeCandidates } from '@/rules/merge/mergeCandidates';
import type { Client } from '@/types/client';

import { Button } from '../common/Button';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { QuickClientSheet } from './form/QuickClientSheet';
import { ClientList } from './list/ClientList';

interface ChoicesProps {
  canCreate?: boolean;
  /** Leaves this client out, and lists its likely duplicates first. */
  mergeTarget?: Client;
  /** The sheet stays open until the caller unmounts it. */
  onPick: (client: Client) => void;
}

function Choices(props: ChoicesProps & { onCreate: (typed: string) => void }) {
  const { canCreate, mergeTarget, onPick, onCreate } = props;
  const { t } = useTranslation();
  const { clients } = useSalonParts('clients');
  const language = useSetting('language');
  const [query, setQuery] = useState('');
  const offered = useMemo(() => {
    const sortedClients = clientsByName(clients, language);
    return mergeTarget ? rankMergeCandidates(sortedClients, mergeTarget) : sortedClients;
  }, [clients, language, mergeTarget]);
  const found = useMemo(() => searchClients(offered, query), [offered, query]);
  const typed = query.trim();
  return (
    <>
      <View className="gap-2 px-4 pb-3">
        <SearchField label={t('clients.search')} value={query} onChange={setQuery} />
        {canCreate && (
          <Button
            compact
            variant="tinted"
            icon="account-plus-outline"
            label={typed ? t('clients.picker.addTyped', { typed }) : t('clients.form.newTitle')}
            onPress={() => onCreate(typed)}
          />
        )}
      </View>
      {found.length > 0 ? (
        <ClientList clients={found} resetKey={query} onPress={onPick} />
      ) : (
        <Text color="muted" className="p-6 text-center">
          {t(typed ? 'clients.noMatch.title' : 'clients.picker.nobody')}
        </Text>
      )}
    </>
  );
}

export function ClientPickerSheet({ onClose, ...choices }: ChoicesProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const [newcomer, setNewcomer] = useState<string>();
  return (
    <>
      <Sheet title={t('clients.picker.title')} layout="list" onClose={onClose}>
        <Choices {...choices} onCreate={setNewcomer} />
      </Sheet>
      {newcomer !== undefined && (
        <QuickClientSheet
          typed={newcomer}
          onAdded={choices.onPick}
          onClose={() => setNewcomer(undefined)}
        />
      )}
    </>
  );
}
