import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  findUndoableImport,
  findUndoRefusal,
  undoImport,
  type UndoImportRefusal,
} from '@/rules/import/latestImport';

import { useToday } from '../useClock';
import { useFeedback } from '../useFeedback';
import { useFormats } from '../useFormats';
import { usePerform } from '../usePerform';
import { useSalonParts } from '../useSalon';
import { useAppStore } from '../useStore';

export function useLatestImport() {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { confirm, showError, showSuccess } = useFeedback();
  const perform = usePerform();
  const store = useAppStore();
  const today = useToday();
  const salon = useSalonParts('clients');
  const latestImport = useMemo(() => findUndoableImport(salon, today), [salon, today]);

  function showRefusal({ code, client }: UndoImportRefusal) {
    showError(t(`importer.undo.refusals.${code}`, { name: client.name }), {
      label: t('importer.undo.openClient'),
      onPress: () => router.push(`/client/${client.id}`),
    });
  }

  /** Asks for confirmation first. Resolves true when the import was undone. */
  async function undoLatestImport(): Promise<boolean> {
    if (!latestImport) return false;
    const { importNumber, clientCount } = latestImport;
    const refusal = findUndoRefusal(store.getState().salon, importNumber);
    if (refusal) {
      showRefusal(refusal);
      return false;
    }
    const isConfirmed = await confirm({
      title: t('importer.undo.title'),
      message: t('importer.undo.message', { count: clientCount, total: number(clientCount) }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    const outcome = await perform(undoImport, { importNumber });
    if (outcome.ok) showSuccess(t('importer.undo.done'));
    else showRefusal(outcome.refusal);
    return outcome.ok;
  }

  return { latestImport, undoLatestImport };
}
