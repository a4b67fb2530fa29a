export function ReminderLifecycle() {
  return null;
}
