import { useTranslation } from 'react-i18next';

import { useFormats } from '@/hooks/useFormats';
import { useAppDispatch } from '@/hooks/useStore';
import { shareReportCsv, shareStatement } from '@/store/report/reportThunks';
import type { DayRange } from '@/types/primitives';

import { Button } from '../common/Button';

export function ExportButtons({ range }: { range: DayRange }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const dispatch = useAppDispatch();
  const share = {
    csv: () => dispatch(shareReportCsv(range, t)),
    pdf: () => dispatch(shareStatement(range, { t, formats })),
  };
  return (['csv', 'pdf'] as const).map((format) => (
    <Button
      key={format}
      compact
      variant="tinted"
      tone="earnings"
      icon={format === 'csv' ? 'table-arrow-right' : 'file-export-outline'}
      label={format.toUpperCase()}
      aria-label={t(`reports.export.${format}`)}
      onPress={share[format]}
    />
  ));
}
