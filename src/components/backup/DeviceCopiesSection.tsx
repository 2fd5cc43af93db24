import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpenPreview } from '@/hooks/backup/useRestore';
import { useCountText } from '@/hooks/backup/useSalonSummary';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import { type DeviceCopy, listCopies } from '@/store/backup/deviceCopies';
import { readDeviceCopy } from '@/store/backup/salvage';

import { ListRow, RowGroup } from '../common/Rows';
import { Section } from '../common/Section';

const ICON_BY_KIND = {
  daily: { icon: 'calendar-clock-outline', tone: 'success' },
  replaced: { icon: 'undo-variant', tone: 'info' },
  unopened: { icon: 'database-alert-outline', tone: 'warning' },
} as const;

/** Renders nothing if the device has no copies. */
export function DeviceCopiesSection({ openPreview }: { openPreview: OpenPreview }) {
  const { t } = useTranslation();
  const { dateTime } = useFormats();
  const { showFault } = useFeedback();
  const { files } = useServices();
  const formatCount = useCountText();
  const [copies, setCopies] = useState<DeviceCopy[]>([]);
  useEffect(() => void listCopies(files).then(setCopies, showFault), [files, showFault]);

  if (copies.length === 0) return null;
  return (
    <Section title={t('backup.copies.title')} caption={t('backup.copies.caption')}>
      <RowGroup>
        {copies.map((copy) => (
          <ListRow
            key={copy.sequence}
            {...ICON_BY_KIND[copy.kind]}
            title={dateTime(copy.takenAt)}
            detail={
              t(`backup.copies.${copy.kind}`) +
              (copy.clientCount === undefined
                ? ''
                : ` · ${formatCount('clients', copy.clientCount)}`)
            }
            onPress={() => openPreview((job) => readDeviceCopy(copy, job))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
