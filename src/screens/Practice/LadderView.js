import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ListScreen } from '../../components/Screen/ListScreen';
import { selectLadder, selectNextDrive } from '../../store/ladderSelectors';
import { LadderProgressCard } from './LadderProgressCard';
import { LadderStepCard } from './LadderStepCard';
import { ReorderStepCard } from './ReorderStepCard';
import { StepSuggestions } from './StepSuggestions';

export function LadderView({ header, isReordering }) {
  const { t } = useTranslation('practice');
  const ladder = useSelector(selectLadder);
  const nextDrive = useSelector(selectNextDrive);

  function renderStep({ item: step, index }) {
    return isReordering ? (
      <ReorderStepCard step={step} previousStep={ladder[index - 1]} nextStep={ladder[index + 1]} />
    ) : (
      <LadderStepCard step={step} isCurrent={step.id === nextDrive.step?.id} />
    );
  }

  return (
    <ListScreen
      data={ladder}
      renderItem={renderStep}
      header={
        <>
          {header}
          {isReordering ? <AppText color="textSecondary">{t('reorder.help')}</AppText> : null}
          {ladder.length > 0 && !isReordering ? <LadderProgressCard /> : null}
        </>
      }
      ListEmptyComponent={
        <EmptyState title={t('ladder.empty.title')} message={t('ladder.empty.message')} />
      }
      footer={isReordering ? null : <StepSuggestions />}
    />
  );
}
