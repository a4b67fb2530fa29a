import { DevSettings } from 'react-native';
import { createFakeLocation, SPEED_PRESETS_KPH } from '../fakes/location';

/** Returns `services` with simulated speed samples, and adds a Dev Menu item for each speed. */
export function simulateSpeed(services) {
  const { watchSpeed, setSpeedKph } = createFakeLocation();

  Object.entries(SPEED_PRESETS_KPH).forEach(([caption, speedKph]) => {
    DevSettings.addMenuItem(`Speed: ${caption}`, () => setSpeedKph(speedKph));
  });

  return { ...services, location: { ...services.location, watchSpeed } };
}
