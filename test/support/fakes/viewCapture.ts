// UNBUILT(portfolio)
export const createFakeViewCapture = (_core) => ({});
