// UNBUILT(portfolio)
export function PhotoSourceSheet(_props: {
  onPicked: (photoName: string) => void;
  onClose: () => void;
}) {
  return null;
}
