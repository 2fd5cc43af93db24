import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/hooks/useFeedback';
import { usePerform } from '@/hooks/usePerform';
import { useSalon } from '@/hooks/useSalon';
import { saveClient } from '@/rules/client/saveClient';
import { suggestedInterval } from '@/rules/gap/rhythm';
import type { Client } from '@/types/client';

import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

export function RhythmHint({ client }: { client: Client }) {
  const { t } = useTranslation();
  const { showError, showSuccess } = useFeedback();
  const perform = usePerform();
  const count = useSalon((salon) => suggestedInterval(salon, client));
  if (count === undefined) return null;

  const { id, name, revisitDays: current } = client;
  const saveInterval = (revisitDays: number) => perform(saveClient, { id, name, revisitDays });
  const adopt = async () => {
    if (!(await saveInterval(count)).ok) return showError(t('common.errors.missing'));
    showSuccess(t('gaps.rhythm.adopted', { count }), {
      label: t('common.undo'),
      onPress: () => saveInterval(current),
    });
  };

  return (
    <Banner
      tone="info"
      icon="calendar-sync-outline"
      title={t('gaps.rhythm.title', { count })}
      message={t('gaps.rhythm.current', { count: current })}
    >
      <Button
        compact
        variant="tinted"
        tone="info"
        label={t('gaps.rhythm.adopt', { count })}
        onPress={adopt}
      />
    </Banner>
  );
}
