// UNBUILT(backup)
export const createFakeCloud = (_core) => ({});
