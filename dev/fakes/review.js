export function createFakeReview() {
  let requestCount = 0;

  return {
    async requestReview() {
      requestCount += 1;
    },

    getRequestCount: () => requestCount,
  };
}
