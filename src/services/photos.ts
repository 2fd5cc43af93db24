// UNBUILT(portfolio)
export type Photos = object;
