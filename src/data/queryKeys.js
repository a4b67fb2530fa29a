export const queryKeys = {
  coverage: ['coverage'],
  placeSearch: request => ['placeSearch', request],
  routeSearch: request => ['routeSearch', request],
  practiceRoutes: request => ['practiceRoutes', request],
  account: authSessionId => ['account', authSessionId],
};
