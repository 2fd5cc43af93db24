import type { Headline } from '@/rules/report/comparison';

import { Badge } from '../common/Badge';

interface ChangeBadgeProps {
  figure: Headline;
  change: { written: string; direction: number };
}

export function ChangeBadge({ figure, change: { written, direction } }: ChangeBadgeProps) {
  if (direction === 0) return <Badge label={written} />;
  const isWelcome = figure === 'expenses' ? direction < 0 : direction > 0;
  return (
    <Badge
      label={written}
      icon={direction > 0 ? 'trending-up' : 'trending-down'}
      tone={isWelcome ? 'success' : 'danger'}
    />
  );
}
