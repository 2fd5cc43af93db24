import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useSalon } from '@/hooks/useSalon';
import { useAppDispatch } from '@/hooks/useStore';
import { holdsWork, isBackupStale } from '@/rules/backup/summary';
import { hasNewWork } from '@/store/backup/newWork';
import { dayOf } from '@/utils/days';

import { ListRow, RowGroup } from '../common/Rows';

/** Draws nothing unless she has entered something since a backup that is now two weeks old. */
export function BackupNudge() {
  const { t } = useTranslation();
  const { date } = useFormats();
  const dispatch = useAppDispatch();
  const today = useToday();
  const atRisk = useSalon((salon) => isBackupStale(salon, today) && holdsWork(salon) && salon);
  const [isBehind, setIsBehind] = useState(false);

  useEffect(() => {
    if (atRisk) void dispatch(hasNewWork()).then(setIsBehind);
  }, [dispatch, atRisk]);

  if (!atRisk) return null;
  const { lastBackupAt } = atRisk.settings;
  if (lastBackupAt && !isBehind) return null;
  return (
    <RowGroup>
      <ListRow
        icon="shield-alert-outline"
        tone="warning"
        title={t('backup.nudge.title')}
        detail={
          lastBackupAt
            ? t('backup.nudge.since', { date: date(dayOf(lastBackupAt)) })
            : t('backup.nudge.never')
        }
        onPress={() => router.push('/backup')}
      />
    </RowGroup>
  );
}
