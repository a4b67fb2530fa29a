import { useNavigation } from '@react-navigation/native';
import Sprout from 'lucide-react-native/icons/sprout';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Tag } from '../../components/Tag';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { showDriveReflection } from '../../navigation/practiceActions';
import { confirmParking } from '../../store/driveSessions';
import { driveSessionClosed } from '../../store/driveSlice';
import { StepHeroScreen } from '../Step/StepHeroScreen';
import { SupportList } from './SupportList';
import { useSupportActions } from './useSupportActions';

/** The open session of a step in which the car stays parked. Leaving the screen closes it. */
export function StationaryPractice({ step, driveSessionId }) {
  const { t } = useTranslation('drive');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const supportActions = useSupportActions();
  useAnnouncement(t('stationary.message'));

  useEffect(() => () => dispatch(driveSessionClosed()), [dispatch]);

  function handleDone() {
    dispatch(confirmParking());
    navigation.dispatch(showDriveReflection(navigation.getState(), driveSessionId));
  }

  return (
    <StepHeroScreen
      step={step}
      backKind="close"
      statusTag={<Tag icon={Sprout} tone="accent" label={t('stationary.tag')} />}
      footer={<Button label={t('stationary.done')} onPress={handleDone} />}
    >
      <AppText color="textSecondary">{t('stationary.message')}</AppText>
      <SupportList actions={Object.values(supportActions)} />
    </StepHeroScreen>
  );
}
