// UNBUILT(backup)
export function useAnalytics(): void {}
