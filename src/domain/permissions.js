/** Android reports a blocked permission as denied, except in answer to a request. */
export function mergePermissionStatus(previousStatus, nextStatus) {
  return previousStatus === 'blocked' && nextStatus === 'denied' ? previousStatus : nextStatus;
}
