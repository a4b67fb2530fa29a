/** A system permission. As on a phone, a request changes the status only while it is 'denied'. */
export function createFakePermission(initialStatus) {
  let status = initialStatus;
  let requestResult = 'granted';
  let requestCount = 0;

  return {
    getPermissionStatus: async () => status,
    async requestPermission() {
      requestCount += 1;
      if (status === 'denied') {
        status = requestResult;
      }
      return status;
    },

    hasPermissionStatus: (...statuses) => statuses.includes(status),
    getPermissionRequestCount: () => requestCount,
    setPermissionStatus(value) {
      status = value;
    },
    /** Sets the user's answer to the system prompt. */
    setPermissionRequestResult(value) {
      requestResult = value;
    },
  };
}
