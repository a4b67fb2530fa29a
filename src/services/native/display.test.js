import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { act, renderHook } from '@testing-library/react-native';
import { Appearance, Dimensions } from 'react-native';

import { createDisplayService } from './display';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const { setColorScheme, setKeepAwake, useFontScale } = createDisplayService();

beforeEach(() => jest.clearAllMocks());

it('activates keep-awake', () => {
  setKeepAwake(true);

  expect(activateKeepAwake).toHaveBeenCalled();
});

it('deactivates keep-awake', () => {
  setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalled();
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('passes colorScheme %s to Appearance as %s', (colorScheme, expectedColorScheme) => {
  const setAppearance = jest.spyOn(Appearance, 'setColorScheme');

  setColorScheme(colorScheme);

  expect(setAppearance).toHaveBeenCalledWith(expectedColorScheme);
});

it('follows a change of the system text size', () => {
  const { result } = renderHook(useFontScale);

  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.35 } }));

  expect(result.current).toBe(1.35);
});
