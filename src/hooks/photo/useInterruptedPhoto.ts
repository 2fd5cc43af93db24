// UNBUILT(portfolio)
export function useInterruptedPhoto(): void {}
