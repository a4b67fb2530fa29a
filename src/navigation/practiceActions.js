import { CommonActions, StackActions } from '@react-navigation/native';

/**
 * Returns the action that shows the reflection on a drive that has just ended, in place of Drive mode.
 * @param state The state of the root stack.
 */
export function showDriveReflection(state, driveSessionId) {
  const existingIndex = state.routes.findIndex(
    ({ name, params }) => name === 'Reflection' && params.driveSessionId === driveSessionId,
  );
  const routes =
    existingIndex === -1
      ? [
          ...state.routes.filter(route => route.name !== 'Drive'),
          { name: 'Reflection', params: { driveSessionId, isAfterDrive: true } },
        ]
      : state.routes.slice(0, existingIndex + 1);
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

export function returnToHome() {
  return StackActions.popTo('Tabs', { screen: 'Home' });
}
