export function SyncLifecycle() {
  return null;
}
