export function createFakeLocale() {
  let region = 'US';
  let is24Hour = false;

  return {
    getRegion: () => region,
    uses24HourClock: () => is24Hour,

    setRegion(value) {
      region = value;
    },
    set24HourClock(value) {
      is24Hour = value;
    },
  };
}
