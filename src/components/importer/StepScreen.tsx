import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportFlow } from '@/hooks/importer/useImportFlow';
import { useFormats } from '@/hooks/useFormats';

import { Banner } from '../common/Banner';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { Steps } from '../common/Steps';
import { Text } from '../common/Text';
import { Screen } from '../layout/Screen';

const STEP_NAMES = ['source', 'columns', 'preview'] as const;
const STEP_INDEXES = { source: 0, columns: 1, preview: 2, saving: 3, done: 3 };

/** The step circles, and the reason if the last read was refused. */
export function StepHeader({ flow }: { flow: ImportFlow }) {
  const { t } = useTranslation();
  return (
    <>
      <Steps
        labels={STEP_NAMES.map((name) => t(`importer.steps.${name}`))}
        current={STEP_INDEXES[flow.state.step]}
      />
      {flow.refusal && (
        <Banner
          isAlert
          tone="danger"
          icon="file-alert-outline"
          message={t(`importer.refusals.${flow.refusal.code}`)}
        />
      )}
    </>
  );
}

function ReadProgress({ fraction, onCancel }: { fraction: number; onCancel: () => void }) {
  const { t } = useTranslation();
  const { percent } = useFormats();
  return (
    <View className="min-h-12 flex-row items-center gap-3">
      <View className="flex-1 gap-1.5">
        <View className="flex-row gap-2">
          <Text bold size="label" className="flex-1">
            {t('importer.reading')}
          </Text>
          <Text size="label" color="muted">
            {percent(Math.round(fraction * 100))}
          </Text>
        </View>
        <ProgressBar label={t('importer.reading')} fraction={fraction} />
      </View>
      <IconButton icon="close" tone="neutral" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

interface StepScreenProps {
  flow: ImportFlow;
  /** False when the content is a list that scrolls itself. */
  scrolls?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every step. During a read, progress replaces `footer` and the content is inert. */
export function StepScreen({ flow, scrolls = true, footer, children }: StepScreenProps) {
  const { t } = useTranslation();
  const { state, input, progress, cancelRead } = flow;
  const isReading = progress !== undefined;
  return (
    <Screen
      title={t('importer.title')}
      subtitle={input?.kind === 'file' && state.step !== 'source' ? input.name : undefined}
      icon="account-multiple-plus-outline"
      tone="info"
      scrolls={scrolls}
      footer={isReading ? <ReadProgress fraction={progress} onCancel={cancelRead} /> : footer}
    >
      <View
        className={clsx(
          scrolls ? 'gap-4' : 'flex-1',
          isReading && 'pointer-events-none opacity-50',
        )}
      >
        {children}
      </View>
    </Screen>
  );
}
