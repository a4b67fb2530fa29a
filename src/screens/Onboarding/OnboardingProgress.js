import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';

const STEP_COUNT = 3;

export function OnboardingProgress({ stepNumber }) {
  const { t } = useTranslation('onboarding');
  const label = t('progress', { stepNumber, stepCount: STEP_COUNT });

  return (
    <>
      <View style={styles.bar}>
        <ProgressBar fraction={stepNumber / STEP_COUNT} label={label} />
      </View>
      <AppText aria-hidden variant="caption" color="textSecondary">
        {label}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
});
