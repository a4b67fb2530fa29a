import { createLocaleService } from './locale';

jest.mock('react-native-localize', () => {
  require('react-native').NativeModules.RNLocalize = {
    getCountry: () => 'GB',
    uses24HourClock: () => true,
  };
  return jest.requireActual('react-native-localize');
});

it("reads the phone's region", () => {
  expect(createLocaleService().getRegion()).toBe('GB');
});

it("reads the phone's clock format", () => {
  expect(createLocaleService().uses24HourClock()).toBe(true);
});
