// UNBUILT(importer)
export function ExportClientsRow() {
  return null;
}
