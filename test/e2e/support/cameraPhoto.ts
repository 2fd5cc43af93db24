/** A big-endian Exif segment with orientation 6 (rotate 90° clockwise) and a GPS latitude. */
const EXIF_SEGMENT = Buffer.from(
  [
    'ffe1 0064 457869660000', // APP1 marker, length, "Exif"
    '4d4d 002a 00000008', // TIFF header
    '0002', // IFD0 entry count
    '0112 0003 00000001 00060000', // Orientation
    '8825 0004 00000001 00000026', // Offset of the GPS IFD
    '00000000',
    '0002', // GPS IFD entry count
    '0001 0002 00000002 4e000000', // GPSLatitudeRef: N
    '0002 0005 00000003 00000044', // Offset of GPSLatitude
    '00000000',
    '00000025 00000001 00000021 00000001 0000003b 00000001', // 37° 33′ 59″
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

/**
 * Returns a 4000×3000 JPEG with Exif rotation and GPS. Shown upright, its top half is red and its
 * bottom half blue. Noise in the green channel makes it compress as poorly as a real photo.
 */
export async function createCameraPhoto(page) {
  const dataUrl = await page.evaluate(() => {
    const image = new ImageData(4000, 3000);
    let seed = 1;
    for (let pixel = 0; pixel < image.width * image.height; pixel++) {
      const isLeftHalf = pixel % image.width < image.width / 2;
      seed = Math.imul(seed, 1664525) + 1013904223;
      image.data[pixel * 4 + (isLeftHalf ? 0 : 2)] = 220;
      image.data[pixel * 4 + 1] = seed >>> 25;
      image.data[pixel * 4 + 3] = 255;
    }
    const { width, height } = image;
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d').putImageData(image, 0, 0);
    return canvas.toDataURL('image/jpeg', 0.8);
  });
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  return Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);
}
