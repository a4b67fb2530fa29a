import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AccentedText } from '../components/AccentedText';
import { Card } from '../components/Card';
import { LandscapeCard } from '../components/LandscapeCard';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { SectionHeader } from '../components/SectionHeader';
import { isReflected } from '../domain/reflections';
import { selectLadderStepById } from '../store/ladderSelectors';
import { selectDriveSessions } from '../store/selectors';
import { MissingRecordScreen } from './MissingRecordScreen';
import { StepSummary } from './Practice/StepSummary';
import { ComfortCard } from './Progress/ComfortCard';
import { HistoryScreen } from './Progress/HistoryScreen';
import { UnrecordedDriveRow } from './Progress/UnrecordedDriveRow';

export function StepProgressScreen({ navigation, route }) {
  const { t } = useTranslation('progress');
  const { stepId } = route.params;
  const step = useSelector(state => selectLadderStepById(state, stepId));
  const driveSessions = useSelector(selectDriveSessions).filter(
    session => session.stepId === stepId,
  );
  const reflections = driveSessions.filter(isReflected);

  if (!step) {
    return <MissingRecordScreen type="step" />;
  }

  return (
    <HistoryScreen
      sessions={driveSessions}
      header={
        <>
          <ScreenHeader title={<AccentedText i18nKey="progress:stepTitle" />} />
          {reflections.length > 0 ? (
            <>
              <Card>
                <StepSummary step={step} />
              </Card>
              <ComfortCard reflections={reflections} />
            </>
          ) : (
            <LandscapeCard situation={step.situation}>
              <StepSummary step={step} />
            </LandscapeCard>
          )}
          <SectionHeader title={t('history.reflectionsTitle')} />
          <UnrecordedDriveRow onPress={() => navigation.navigate('Reflection', { stepId })} />
        </>
      }
    />
  );
}
