import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Chip } from '../../components/Chip';
import { WrapRow } from '../../components/WrapRow';
import { resumeDriveSession } from '../../store/driveSessions';
import { selectIsDriveSessionOpen } from '../../store/driveSlice';
import { useSupportActions } from '../Drive/useSupportActions';
import { useMotionLockEffect } from '../../hooks/useMotionLockEffect';
import { usePairLayout } from './usePairLayout';

const MIN_WIDTH_FOR_ICONS = 360;

/** What someone who has just pulled over may need before a rating. */
export function SupportChips({ driveSession }) {
  const { t } = useTranslation('drive');
  const dispatch = useDispatch();
  const isSessionOpen = useSelector(selectIsDriveSessionOpen);
  const supportActions = Object.values(useSupportActions());
  const { controlStyle, hasIcons } = usePairLayout(MIN_WIDTH_FOR_ICONS);
  // Driving off without pressing "Keep driving" resumes the session too.
  useMotionLockEffect(handleResume);
  const hasMoved = Boolean(driveSession.movingStartedAt);
  const resumeAction = {
    icon: Navigation,
    label: t('reflection.keepDriving'),
    onPress: handleResume,
  };
  const actions = hasMoved ? [...supportActions, resumeAction] : supportActions;

  function handleResume() {
    if (hasMoved && !isSessionOpen) {
      dispatch(resumeDriveSession(driveSession.id));
    }
  }

  return (
    <WrapRow>
      {actions.map(({ icon, label, onPress }) => (
        <Chip
          key={label}
          icon={hasIcons ? icon : null}
          label={label}
          onPress={onPress}
          style={controlStyle}
        />
      ))}
    </WrapRow>
  );
}
