import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../services/ServicesContext';
import { selectProfile } from '../store/selectors';

/** Plays cue whenever it changes to a non-null value, unless the user has switched haptics off. */
export function useHapticCue(cue) {
  const { haptics } = useServices();
  const { hapticsOn } = useSelector(selectProfile);
  const playCue = useEffectEvent(() => {
    if (cue && hapticsOn) {
      haptics.playCue(cue);
    }
  });

  useEffect(() => {
    playCue();
  }, [cue]);
}
