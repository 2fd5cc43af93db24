// UNBUILT(portfolio)
export type ViewCapture = object;
