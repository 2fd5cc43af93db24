import type { PixelSize } from '@/types/portfolio';

import type { FilePath } from './files';

export type PhotoSource = 'camera' | 'library';

export type PhotoProblem = 'denied' | 'noCamera' | 'unreadable';

/** A picked file is an untouched copy in the cache, location and all. The caller removes it. */
export type PhotoPick =
  { status: 'picked'; path: FilePath } | { status: 'cancelled' | PhotoProblem };

/** A decoded image, already turned upright. */
interface Picture extends PixelSize {
  /** Writes the pixels alone, with none of the original's metadata. `quality` is from 0 to 1. */
  saveJpeg(to: FilePath, size: PixelSize, quality: number): Promise<void>;
  close(): void;
}

export interface Photos {
  pick(source: PhotoSource): Promise<PhotoPick>;
  /** What she had picked when Android closed the app behind the camera. It is given once. */
  takeInterruptedPick(): Promise<FilePath | undefined>;
  /** Undefined when the file is no image. */
  open(path: FilePath): Promise<Picture | undefined>;
}
