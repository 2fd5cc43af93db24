import type { FigureQuery } from '@/rules/report/entries';
import type { Tone } from '@/theme/palette';

export function getFigureTone(figure: FigureQuery['figure'], amount: number): Tone {
  if (amount < 0) return 'danger';
  return figure === 'expenses' ? 'warning' : 'earnings';
}
