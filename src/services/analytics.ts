// UNBUILT(backup)
export type Analytics = object;
