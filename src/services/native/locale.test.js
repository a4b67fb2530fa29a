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

it('reads a time zone that changed after the service was created', () => {
  const locale = createLocaleService();
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValueOnce({ timeZone: 'Asia/Kolkata' });

  expect(locale.getTimeZone()).toBe('Asia/Kolkata');
});
