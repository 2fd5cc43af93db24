// UNBUILT(portfolio)
export const createFakePhotos = (_core) => ({});
