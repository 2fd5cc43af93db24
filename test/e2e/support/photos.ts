import { readFile } from 'node:fs/promises';

import { photoPath, thumbnailPath } from '@/rules/photoFiles';

import { storePictures } from '../../../dev/samples/pictures/storePictures';

/** Returns a handle to the IndexedDB database that backs the browser's file system. */
const openFileDatabase = (page) =>
  page.evaluateHandle(
    () =>
      new Promise((resolve) => {
        const request = indexedDB.open('topcoat-files');
        request.onupgradeneeded = () => request.result.createObjectStore('files');
        request.onsuccess = () => resolve(request.result);
      }),
  );

export async function readStoredFile(page, path) {
  const database = await openFileDatabase(page);
  const dataUrl = await database.evaluate(
    (database, path) =>
      new Promise((resolve) => {
        const request = database.transaction('files').objectStore('files').get(path);
        const reader = new FileReader();
        request.onsuccess = () => reader.readAsDataURL(request.result);
        reader.onload = () => resolve(reader.result);
      }),
    path,
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Stores `count` drawn before-and-after pairs. Call it before `app.open`. */
export async function seedPictures(page, count) {
  await page.goto('/metadata.json');
  const database = await openFileDatabase(page);
  const saveDrawing = (photoName, svg) =>
    database.evaluate(
      async (database, { paths, svg }) => {
        const image = new Image();
        image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
        await image.decode();
        const canvas = new OffscreenCanvas(image.width, image.height);
        canvas.getContext('2d').drawImage(image, 0, 0);
        const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
        const transaction = database.transaction('files', 'readwrite');
        for (const path of paths) transaction.objectStore('files').put(jpeg, path);
        await new Promise((resolve) => (transaction.oncomplete = resolve));
      },
      { paths: [photoPath(photoName), thumbnailPath(photoName)], svg },
    );
  return storePictures(saveDrawing, count);
}

/** Decodes `jpeg` and returns its size and the RGB value at each of `points`, given as fractions. */
export const inspectImage = (page, jpeg, points = []) =>
  page.evaluate(
    async ({ base64, points }) => {
      const image = new Image();
      image.src = `data:image/jpeg;base64,${base64}`;
      await image.decode();
      const { width, height } = image;
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context.drawImage(image, 0, 0);
      const colors = points.map(([x, y]) => [
        ...context.getImageData(x * width, y * height, 1, 1).data.slice(0, 3),
      ]);
      return { width, height, colors };
    },
    { base64: jpeg.toString('base64'), points },
  );

/** Runs `share` and returns the file that the browser downloads in place of a share sheet. */
export async function captureSharedFile(page, share) {
  const [download] = await Promise.all([page.waitForEvent('download'), share()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
