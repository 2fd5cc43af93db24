import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormats } from '@/hooks/useFormats';
import type { SalonSummary } from '@/rules/backup/summary';

import { RowGroup } from '../common/Rows';
import { Text } from '../common/Text';

const KINDS = ['clients', 'bookings', 'payments', 'photos'] as const;
const LINE = 'flex-row items-center justify-end gap-2 px-3.5 py-2.5';
const CELL = 'w-[28%] text-right';

/** What a backup holds, beside what the phone holds now if it holds anything. */
export function SummaryTable({ now, backup }: { now?: SalonSummary; backup: SalonSummary }) {
  const { t } = useTranslation();
  const { number } = useFormats();
  const [nowLabel, afterLabel] = [t('backup.preview.now'), t('backup.preview.after')];
  return (
    <RowGroup>
      {now && (
        <View aria-hidden className={`${LINE} bg-deep`}>
          {[nowLabel, afterLabel].map((label) => (
            <Text key={label} size="caption" color="muted" className={CELL}>
              {label}
            </Text>
          ))}
        </View>
      )}
      {KINDS.map((kind) => {
        const name = t(`backup.preview.kinds.${kind}`);
        const before = now ? `${nowLabel} ${now[kind]}, ${afterLabel} ` : '';
        return (
          <View
            key={kind}
            accessible
            role="group"
            aria-label={`${name}: ${before}${backup[kind]}`}
            className={LINE}
          >
            <Text size="label" className="flex-1">
              {name}
            </Text>
            {now && (
              <Text color="muted" className={CELL}>
                {number(now[kind])}
              </Text>
            )}
            <Text bold color={now && backup[kind] < now[kind] ? 'danger' : 'main'} className={CELL}>
              {number(backup[kind])}
            </Text>
          </View>
        );
      })}
    </RowGroup>
  );
}
