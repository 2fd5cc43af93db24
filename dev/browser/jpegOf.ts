import type { PixelSize } from '@/types/portfolio';

export function jpegOf(image: CanvasImageSource, { width, height }: PixelSize, quality: number) {
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}
