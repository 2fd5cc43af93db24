import { router } from 'expo-router';

import type { FigureQuery } from '@/rules/report/entries';
import type { DayRange } from '@/types/primitives';

export const openFigure = ({ from, to }: DayRange, query: Omit<FigureQuery, keyof DayRange>) =>
  router.push({ pathname: '/report-entries', params: { ...query, from, to } });
