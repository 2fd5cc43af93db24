import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Deletion } from '@/rules/client/deleteClient';
import type { Client } from '@/types/client';

import { ListRow, RowGroup } from '../../common/Rows';
import { MergeSheet } from '../../importer/MergeSheet';
import { DeleteClientSheet } from './DeleteClientSheet';

interface ManageClientProps {
  client: Client;
  onDelete: (deletion: Deletion) => unknown;
}

export function ManageClient({ client, onDelete }: ManageClientProps) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'merge' | 'delete'>();
  const close = () => setSheet(undefined);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="call-merge"
          tone="neutral"
          title={t('clients.page.merge')}
          onPress={() => setSheet('merge')}
        />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('clients.delete.action')}
          onPress={() => setSheet('delete')}
        />
      </RowGroup>
      {sheet === 'merge' && <MergeSheet client={client} onClose={close} />}
      {sheet === 'delete' && (
        <DeleteClientSheet client={client} onDelete={onDelete} onClose={close} />
      )}
    </>
  );
}
