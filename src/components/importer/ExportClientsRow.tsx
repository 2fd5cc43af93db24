import { useTranslation } from 'react-i18next';

import { useFieldLabels } from '@/hooks/importer/useFieldLabels';
import { useFeedback } from '@/hooks/useFeedback';
import { useAppStore } from '@/hooks/useStore';
import { allRows } from '@/rules/salon/queries';
import { shareClientCsv } from '@/store/importThunks';

import { ListRow } from '../common/Rows';

export function ExportClientsRow() {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const store = useAppStore();
  const labels = useFieldLabels();

  async function exportClients() {
    if (allRows(store.getState().salon.clients).length === 0) showError(t('importer.export.empty'));
    else await store.dispatch(shareClientCsv(labels));
  }

  return (
    <ListRow
      icon="file-export-outline"
      tone="earnings"
      title={t('importer.export.title')}
      onPress={exportClients}
    />
  );
}
