import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccentedText } from '../components/AccentedText';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { CheckboxRow } from '../components/CheckboxRow';
import { Hint } from '../components/Hint';
import { useLandscapePeriod } from '../components/Landscape/useLandscapePeriod';
import { HeroScreen } from '../components/Screen/HeroScreen';
import { landscapePalettes } from '../theme/landscapePalettes';
import { DisclaimerPoints } from './Onboarding/DisclaimerPoints';

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('onboarding');
  const palette = landscapePalettes[useLandscapePeriod()];
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function handleNavigate(screenName, params) {
    setIsSubmitted(true);
    if (isAcknowledged) {
      navigation.navigate(screenName, params);
    }
  }

  // The actions scroll with the disclaimer, so that a small screen shows all of it first.
  return (
    <HeroScreen
      heroRatio={0.33}
      heroContent={
        <AppText variant="display" style={{ color: palette.wordmark }}>
          {t('wordmark')}
        </AppText>
      }
    >
      <AppText role="heading" variant="display">
        <AccentedText i18nKey="onboarding:welcome.title" />
      </AppText>
      <DisclaimerPoints />
      <View style={styles.actions}>
        <CheckboxRow
          label={t('welcome.acknowledge')}
          isChecked={isAcknowledged}
          onChange={setIsAcknowledged}
        />
        {isSubmitted && !isAcknowledged ? <Hint message={t('welcome.acknowledgeHint')} /> : null}
        <Button
          label={t('common:actions.continue')}
          onPress={() => handleNavigate('OnboardingSituations')}
        />
        <Button
          variant="link"
          label={t('welcome.restore')}
          onPress={() => handleNavigate('SignIn', { isRestore: true })}
        />
      </View>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 'auto', marginBottom: -16, gap: 6 },
});
