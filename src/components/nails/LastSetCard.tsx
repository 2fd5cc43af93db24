// UNBUILT(portfolio)
export function LastSetCard(_props: { clientId: string }) {
  return null;
}
