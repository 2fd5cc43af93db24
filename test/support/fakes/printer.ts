export const createFakePrinter = () => ({ sharePdf: jest.fn(async () => undefined) });
