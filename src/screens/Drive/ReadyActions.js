import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';

/** `onReady` takes an optional function to call once the drive session has started. */
export function ReadyActions({ step, hasError, onReady }) {
  const { t } = useTranslation('drive');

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
    </>
  );
}
