// UNBUILT(reports)
export function useRepeatingExpenses(): void {}
