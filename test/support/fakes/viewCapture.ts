export const createFakeViewCapture = ({ files }) => ({
  saveJpeg: jest.fn((_view, to, { width, height }) => files.write(to, `${width}x${height}`)),
});
