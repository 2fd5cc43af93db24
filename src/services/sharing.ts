import type { FilePath } from './files';

export interface Sharing {
  /** Resolves false only when the platform can tell that she backed out. */
  shareText(text: string): Promise<boolean>;
  /** Resolves when the share sheet closes, which does not say whether anything was saved. */
  shareFile(path: FilePath, mimeType: string): Promise<void>;
  composeSms(phone: string, text: string): Promise<'opened' | 'cancelled' | 'unavailable'>;
  copyText(text: string): Promise<void>;
}
