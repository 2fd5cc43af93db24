import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Segments } from '../common/Segments';

const VIEWS = ['day', 'week'] as const;
export type CalendarView = (typeof VIEWS)[number];

interface ViewToggleProps {
  value: CalendarView;
  onChange: (view: CalendarView) => void;
}

export const ViewToggle = memo(function ViewToggle(props: ViewToggleProps) {
  const { t } = useTranslation();
  const options = VIEWS.map((value) => ({ value, label: t(`calendar.${value}`) }));
  return <Segments label={t('calendar.view')} options={options} {...props} />;
});
