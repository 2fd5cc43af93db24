import type { Tone } from '@/theme/palette';

/** Classes for a tinted surface. Add `border` to show its outline. */
export const WASH: Record<Tone, string> = {
  neutral: 'bg-neutral-wash border-neutral-line',
  gold: 'bg-gold-wash border-gold-line',
  earnings: 'bg-earnings-wash border-earnings-line',
  success: 'bg-success-wash border-success-line',
  danger: 'bg-danger-wash border-danger-line',
  warning: 'bg-warning-wash border-warning-line',
  info: 'bg-info-wash border-info-line',
};

/** Classes for a dot, stripe or bar. */
export const FILL: Record<Tone, string> = {
  neutral: 'bg-neutral-fill',
  gold: 'bg-gold-fill',
  earnings: 'bg-earnings-fill',
  success: 'bg-success-fill',
  danger: 'bg-danger-fill',
  warning: 'bg-warning-fill',
  info: 'bg-info-fill',
};
