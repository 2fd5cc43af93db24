import type { FilePath } from './files';

export interface Printer {
  /** Lays a page of HTML out on A4, as a PDF at that path, and offers it to her to share or save. */
  sharePdf(html: string, path: FilePath): Promise<void>;
}
