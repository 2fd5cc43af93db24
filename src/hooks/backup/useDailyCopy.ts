// UNBUILT(backup)
export function useDailyCopy(): void {}
