// UNBUILT(backup)
export type Cloud = object;
