import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { useStepNavigator } from '../StepRoute/useStepNavigator';

/** `onReady` takes an optional function to call once the drive session has started. */
export function ReadyActions({ step, hasError, onReady }) {
  const { t } = useTranslation('drive');
  const { hasRoute, openNavigator } = useStepNavigator(step.id);

  return (
    <>
      {hasError ? (
        <Hint message={t('common:errors.saveFailed')} />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center">
          {t(step.isStationary ? 'parked.stationaryNote' : 'parked.note')}
        </AppText>
      )}
      <Button label={t('parked.ready')} onPress={onReady} />
      {hasRoute && !step.isStationary ? (
        <Button
          variant="secondary"
          icon={Navigation}
          label={t('parked.readyWithNavigator')}
          onPress={() => onReady(openNavigator)}
        />
      ) : null}
    </>
  );
}
