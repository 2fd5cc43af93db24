export interface Device {
  /** Language codes such as `ko`, in her order of preference. */
  languages: string[];
  /** Such as `KR`. */
  region?: string;
  uses24HourClock: boolean;
  /** What her region's spreadsheets put before the cents. */
  decimalMark: string;
  appVersion: string;
  isOnline(): Promise<boolean>;
  /** Opens this app's page in the system's settings, where permissions are given. */
  openSettings(): Promise<void>;
  /** Resolves false when the device cannot call, or she backs out. */
  call(phone: string): Promise<boolean>;
}
