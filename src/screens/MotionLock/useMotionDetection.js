import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  applySpeedSample,
  canConfirmParking,
  createMotionState,
  getMotionStatus,
} from '../../domain/motion';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices } from '../../services/ServicesContext';
import {
  locationServiceChanged,
  selectIsLocationPermitted,
  selectIsManualMode,
} from '../../store/locationSlice';

const EVALUATION_INTERVAL_MS = 500;

/**
 * Runs the app's one location watcher while it is in the foreground, and calls `onMoving`
 * for each sample that shows motion. `checkParkingAllowed` evaluates the rule at the time of the call.
 */
export function useMotionDetection(onMoving) {
  const dispatch = useDispatch();
  const { location } = useServices();
  const isForeground = useIsForeground();
  const isPermitted = useSelector(selectIsLocationPermitted);
  const isManualMode = useSelector(selectIsManualMode);
  const motionRef = useRef(null);
  const [motionStatus, setMotionStatus] = useState(null);

  function readMotionStatus() {
    return motionRef.current && getMotionStatus(motionRef.current, Date.now());
  }

  const refreshMotionStatus = useEffectEvent(() => setMotionStatus(readMotionStatus()));

  const handleSample = useEffectEvent(sample => {
    if (isManualMode) {
      dispatch(locationServiceChanged(true));
      motionRef.current = createMotionState(Date.now());
    }
    motionRef.current = applySpeedSample(motionRef.current, sample, Date.now());
    refreshMotionStatus();
    if (readMotionStatus() === 'moving') {
      onMoving();
    }
  });

  useEffect(() => {
    if (isForeground && isPermitted) {
      dispatch(locationServiceChanged(true));
      motionRef.current = createMotionState(Date.now());
      const stopWatch = location.watchSpeed(handleSample, () =>
        dispatch(locationServiceChanged(false)),
      );
      const intervalId = setInterval(refreshMotionStatus, EVALUATION_INTERVAL_MS);
      return () => {
        stopWatch();
        clearInterval(intervalId);
        motionRef.current = null;
        setMotionStatus(null);
      };
    }
  }, [dispatch, location, isForeground, isPermitted]);

  return {
    isParkingAllowed: isManualMode || canConfirmParking(motionStatus),
    checkParkingAllowed: () => isManualMode || canConfirmParking(readMotionStatus()),
  };
}
