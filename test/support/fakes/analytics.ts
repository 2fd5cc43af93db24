export const createFakeAnalytics = () => ({ send: jest.fn(async () => undefined) });
