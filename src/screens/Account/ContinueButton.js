import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { selectAccountState } from '../../store/accountSelectors';
import { selectDeviceState, selectProfile } from '../../store/selectors';

/** Leads from a finished restore to whatever the profile or this phone still lacks. */
export function ContinueButton({ variant }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { goalCandidates } = useSelector(selectAccountState);
  const { isOnboarded } = useSelector(selectDeviceState);
  const { situations } = useSelector(selectProfile);

  function handlePress() {
    if (goalCandidates) {
      navigation.navigate('GoalChoice');
    } else if (situations.length === 0) {
      navigation.navigate('OnboardingSituations');
    } else if (!isOnboarded) {
      navigation.navigate('OnboardingLocation');
    } else {
      navigation.popToTop();
    }
  }

  const label = goalCandidates ? t('goals.choose') : t('common:actions.continue');
  return <Button variant={variant} label={label} onPress={handlePress} />;
}
