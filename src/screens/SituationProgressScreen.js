import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card } from '../components/Card';
import { Landscape } from '../components/Landscape/Landscape';
import { ListGroup } from '../components/ListGroup';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { SectionHeader } from '../components/SectionHeader';
import { getLadderProgress } from '../domain/ladder';
import { isReflected } from '../domain/reflections';
import { selectLadder } from '../store/ladderSelectors';
import { selectDriveSessions } from '../store/selectors';
import { ComfortCard } from './Progress/ComfortCard';
import { formatTotals } from './Progress/formatTotals';
import { HistoryScreen } from './Progress/HistoryScreen';
import { StepRow } from './Progress/StepRow';

export function SituationProgressScreen({ navigation, route }) {
  const { t } = useTranslation('progress');
  const { situation } = route.params;
  const isInSituation = item => item.situation === situation;
  const steps = useSelector(selectLadder).filter(isInSituation);
  const driveSessions = useSelector(selectDriveSessions).filter(isInSituation);
  const reflections = driveSessions.filter(isReflected);
  const totals = { ...getLadderProgress(steps), reflectionCount: reflections.length };

  return (
    <HistoryScreen
      sessions={driveSessions}
      header={
        <>
          <ScreenHeader
            title={t(`common:situations.${situation}`)}
            subtitle={formatTotals(t, totals)}
          />
          {reflections.length > 0 ? (
            <ComfortCard reflections={reflections} />
          ) : (
            <Card isFlush>
              <Landscape situation={situation} height={144} />
            </Card>
          )}
          {steps.length > 0 ? (
            <>
              <SectionHeader title={t('situations.steps')} />
              <ListGroup>
                {steps.map(step => (
                  <StepRow
                    key={step.id}
                    step={step}
                    onPress={() => navigation.navigate('StepProgress', { stepId: step.id })}
                  />
                ))}
              </ListGroup>
            </>
          ) : null}
          <SectionHeader title={t('history.reflectionsTitle')} />
        </>
      }
    />
  );
}
