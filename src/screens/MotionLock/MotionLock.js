import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { showDriveReflection } from '../../navigation/practiceActions';
import {
  confirmParking,
  engageMotionLock,
  selectOpenDriveSession,
} from '../../store/driveSessions';
import { selectIsMotionLocked } from '../../store/driveSlice';
import { MovingScreen } from './MovingScreen';
import { useLocationPermissionRefresh } from './useLocationPermissionRefresh';
import { useMotionDetection } from './useMotionDetection';

/** Covers its children while the car moves. They stay mounted, so unsaved input is kept. */
export function MotionLock({ children }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isLocked = useSelector(selectIsMotionLocked);
  const driveSession = useSelector(selectOpenDriveSession);
  const { isParkingAllowed, checkParkingAllowed } = useMotionDetection(handleMoving);
  useLocationPermissionRefresh();
  useKeepAwake(Boolean(driveSession));

  function handleMoving() {
    if (!isLocked) {
      dispatch(engageMotionLock());
    }
  }

  function handleParked() {
    if (!checkParkingAllowed()) {
      return;
    }
    dispatch(confirmParking());
    // The navigator is not mounted while the failure screen is shown.
    if (driveSession && navigation.isReady()) {
      navigation.dispatch(showDriveReflection(navigation.getRootState(), driveSession.id));
    }
  }

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.lockedContent]}
      >
        {children}
      </View>
      {isLocked ? (
        <MovingScreen isParkingAllowed={isParkingAllowed} onParked={handleParked} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  lockedContent: { pointerEvents: 'none' },
});
