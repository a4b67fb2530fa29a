import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Chip } from '../../components/Chip';
import { WrapRow } from '../../components/WrapRow';
import { resumeDriveSession } from '../../store/driveSessions';
import { selectIsDriveSessionOpen } from '../../store/driveSlice';
import { useSupportActions } from '../Drive/useSupportActions';
import { useMotionLockEffect } from '../MotionLock/useMotionLockEffect';

/** What someone who has just pulled over may need before a rating. */
export function SupportChips({ driveSession }) {
  const supportActions = useSupportActions();

  return (
    <WrapRow>
      {Object.values(supportActions).map(({ icon, label, onPress }) => (
        <Chip key={label} icon={icon} label={label} onPress={onPress} />
      ))}
      {driveSession.movingStartedAt ? <KeepDrivingChip driveSessionId={driveSession.id} /> : null}
    </WrapRow>
  );
}

// Driving off without pressing the chip resumes the session too.
function KeepDrivingChip({ driveSessionId }) {
  const { t } = useTranslation('drive');
  const dispatch = useDispatch();
  const isSessionOpen = useSelector(selectIsDriveSessionOpen);
  useMotionLockEffect(handleResume);

  function handleResume() {
    if (!isSessionOpen) {
      dispatch(resumeDriveSession(driveSessionId));
    }
  }

  return <Chip icon={Navigation} label={t('reflection.keepDriving')} onPress={handleResume} />;
}
