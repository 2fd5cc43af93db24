/** Never an id, a name, an amount or anything that she typed. */
export type AnalyticsEvent =
  | { name: 'screen_view'; route: string }
  | { name: 'booking_completed' }
  | { name: 'backup_done' }
  | { name: 'error'; kind: string };

export interface Analytics {
  send(event: AnalyticsEvent): Promise<void>;
}
