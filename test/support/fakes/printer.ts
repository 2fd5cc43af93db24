// UNBUILT(reports)
export const createFakePrinter = (_core) => ({});
