// UNBUILT(backup)
export function BackupNudge() {
  return null;
}
