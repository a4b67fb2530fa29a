import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { selectIsMotionLocked } from '../store/driveSlice';

/** Calls onLock each time the motion lock engages. */
export function useMotionLockEffect(onLock) {
  const isMotionLocked = useSelector(selectIsMotionLocked);
  const handleLock = useEffectEvent(onLock);

  useEffect(() => {
    if (isMotionLocked) {
      handleLock();
    }
  }, [isMotionLocked]);
}
