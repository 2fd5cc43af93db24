let picks = 0;

/** Here an image is a text file that starts with its size, such as `3000x4000`. */
export function createFakePhotos({ files }) {
  async function writePickedFile(content = '3000x4000') {
    const path = `cache/picked/${++picks}`;
    await files.write(path, content);
    return path;
  }

  return {
    writePickedFile,
    pick: jest.fn(async () => ({ status: 'picked', path: await writePickedFile() })),
    takeInterruptedPick: jest.fn(async () => undefined),
    open: jest.fn(async (path) => {
      const [, width, height] = /^(\d+)x(\d+)/.exec(await files.readText(path)) ?? [];
      if (!width) return undefined;
      return {
        width: Number(width),
        height: Number(height),
        saveJpeg: (to, size) => files.write(to, `${size.width}x${size.height}`),
        close: jest.fn(),
      };
    }),
  };
}
