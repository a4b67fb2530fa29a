import { createFakePermission } from './permission';

const SAMPLE_INTERVAL_MS = 1000;
const SAMPLE_ACCURACY_M = 5;
const KPH_PER_MPS = 3.6;
// 14 Orchard Lane in the sample town.
const DEFAULT_POSITION = { lat: 42.48883, lng: -72.53606 };

/** The speeds that the preview's panel and the phone's Dev Menu offer, by caption. */
export const SPEED_PRESETS_KPH = { Parked: 0, '5 km/h': 5, '50 km/h': 50, 'No signal': null };

export function createFakeLocation() {
  const permission = createFakePermission('granted');
  const watchers = new Set();
  let speedKph = 0;
  let position = DEFAULT_POSITION;

  function reportSpeed({ onSample, onDisabled }) {
    if (permission.hasPermissionStatus('unavailable')) {
      onDisabled();
    } else if (permission.hasPermissionStatus('granted') && speedKph !== null) {
      const speedMps = speedKph / KPH_PER_MPS;
      onSample({ timestampMs: Date.now(), speedMps, accuracyM: SAMPLE_ACCURACY_M });
    }
  }

  return {
    ...permission,
    watchSpeed(onSample, onDisabled) {
      const watcher = { onSample, onDisabled };
      const intervalId = setInterval(() => reportSpeed(watcher), SAMPLE_INTERVAL_MS);
      watchers.add(watcher);
      return () => {
        clearInterval(intervalId);
        watchers.delete(watcher);
      };
    },
    async getCurrentPosition() {
      if (!position || !permission.hasPermissionStatus('granted', 'approximate')) {
        throw new Error('Simulated failure of getCurrentPosition');
      }
      return position;
    },

    getWatcherCount: () => watchers.size,
    /** @param {number | null} value Null stops the samples, as in a tunnel. */
    setSpeedKph(value) {
      speedKph = value;
    },
    /** @param {{lat: number, lng: number} | null} value Null makes getCurrentPosition reject. */
    setPosition(value) {
      position = value;
    },
    /** Delivers one SpeedSample at once, for replaying a recording. */
    emitSample(sample) {
      watchers.forEach(({ onSample }) => onSample(sample));
    },
  };
}
