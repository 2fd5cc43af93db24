// UNBUILT(money)
export function DebtList() {
  return null;
}
