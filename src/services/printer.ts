// UNBUILT(reports)
export type Printer = object;
