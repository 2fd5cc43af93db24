import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { UNDO_IMPORT_DAYS } from '@/constants/import';
import type { ImportFlow } from '@/hooks/importer/useImportFlow';
import { useLatestImport } from '@/hooks/importer/useLatestImport';
import { useAppearance } from '@/hooks/useAppearance';
import { useFormats } from '@/hooks/useFormats';
import { useAppSelector } from '@/hooks/useStore';

import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Text } from '../common/Text';
import { StepHeader, StepScreen } from './StepScreen';

/** The save is a single transaction, so it has no fraction to report. */
export function SavingStep({ flow }: { flow: ImportFlow }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  return (
    <StepScreen flow={flow}>
      <StepHeader flow={flow} />
      <Card className="items-center gap-4 py-16">
        <ActivityIndicator size="large" color={colors.gold} aria-label={t('importer.saving')} />
        <Text bold size="heading" className="text-center">
          {t('importer.saving')}
        </Text>
      </Card>
    </StepScreen>
  );
}

export function DoneStep({ flow, importedCount }: { flow: ImportFlow; importedCount: number }) {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { undoLatestImport } = useLatestImport();
  const hasUnsavedWork = useAppSelector((state) => state.storage.hasUnsavedWork);
  // After a failed write the store keeps retrying, and success is shown only once it is stored.
  if (hasUnsavedWork) return <SavingStep flow={flow} />;

  async function undoAndRestart() {
    if (await undoLatestImport()) flow.restartFlow();
  }

  return (
    <StepScreen
      flow={flow}
      footer={<Button label={t('importer.seeClients')} onPress={flow.showClients} />}
    >
      <StepHeader flow={flow} />
      <EmptyState
        icon="check-bold"
        title={t('importer.done.title', { count: importedCount, total: number(importedCount) })}
        message={t('importer.done.message', { days: UNDO_IMPORT_DAYS })}
      >
        {importedCount > 0 && (
          <Button
            compact
            variant="tinted"
            tone="neutral"
            icon="undo"
            label={t('importer.undo.action')}
            onPress={undoAndRestart}
          />
        )}
      </EmptyState>
    </StepScreen>
  );
}
