import BusFront from 'lucide-react-native/icons/bus-front';
import Gauge from 'lucide-react-native/icons/gauge';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AccentedText } from '../components/AccentedText';
import { AppText } from '../components/AppText';
import { LandscapeCard } from '../components/LandscapeCard';
import { PointList } from '../components/PointList';
import { SaveButton } from '../components/SaveButton';
import { Screen } from '../components/Screen/Screen';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { useServices } from '../services/ServicesContext';
import { completeOnboarding } from '../store/onboarding';
import { OnboardingProgress } from './Onboarding/OnboardingProgress';

const POINT_ICONS = { speed: Gauge, passenger: BusFront, unlock: Timer };

export function LocationRequestScreen({ navigation }) {
  const { t } = useTranslation('onboarding');
  const dispatch = useDispatch();
  const { location } = useServices();
  const points = Object.entries(POINT_ICONS).map(([key, icon]) => ({
    icon,
    title: t(`location.${key}.title`),
    text: t(`location.${key}.text`),
  }));

  async function handleFinish() {
    await dispatch(completeOnboarding());
    navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  }

  async function handleAllow() {
    await location.requestPermission();
    await handleFinish();
  }

  // The actions scroll, so that a small screen shows the explanation before the request.
  return (
    <Screen>
      <ScreenHeader
        actions={<OnboardingProgress stepNumber={3} />}
        title={<AccentedText i18nKey="onboarding:location.title" />}
        subtitle={t('location.subtitle')}
      />
      <LandscapeCard>
        <PointList points={points} />
      </LandscapeCard>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('location.manual')}
      </AppText>
      <View style={styles.actions}>
        <SaveButton label={t('location.allow')} onSave={handleAllow} />
        <SaveButton variant="link" label={t('common:actions.notNow')} onSave={handleFinish} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 'auto', marginBottom: -16, gap: 6 },
});
