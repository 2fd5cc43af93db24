import type { Headline } from '@/rules/report/comparison';

import { Badge } from '../common/Badge';

interface ChangeBadgeProps {
  figure: Headline;
  change: { written: string; direction: number; isAmount?: boolean };
}

export function ChangeBadge({
  figure,
  change: { written, direction, isAmount },
}: ChangeBadgeProps) {
  if (direction === 0) return <Badge label={written} />;
  const isImprovement = figure === 'expenses' ? direction < 0 : direction > 0;
  const icon = direction > 0 ? 'trending-up' : 'trending-down';
  return (
    <Badge
      label={written}
      // A nine-digit amount needs the icon's width.
      icon={isAmount ? undefined : icon}
      tone={isImprovement ? 'success' : 'danger'}
    />
  );
}
