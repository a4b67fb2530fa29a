/** @returns {import('./createFakeServer').Endpoints} */
export function createMapEndpoints() {
  return {};
}
