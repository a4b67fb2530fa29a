import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { IconButton } from '../components/IconButton';
import { TabHeader } from '../components/Screen/TabHeader';
import { SegmentedControl } from '../components/SegmentedControl';
import { selectDriveSessions, selectExerciseSessions, selectSteps } from '../store/selectors';
import { LadderView } from './Practice/LadderView';
import { ProgressView } from './Progress/ProgressView';

const VIEWS = ['ladder', 'progress'];

const selectHasHistory = state =>
  selectDriveSessions(state).length > 0 || selectExerciseSessions(state).length > 0;

/** The `view` parameter is ladder or progress. */
export function PracticeScreen({ navigation, route }) {
  const { t } = useTranslation('practice');
  const stepCount = useSelector(selectSteps).length;
  const hasProgress = useSelector(selectHasHistory) || stepCount > 0;
  const [isReorderRequested, setIsReorderRequested] = useState(false);
  const view = (hasProgress && route.params?.view) || 'ladder';
  const canReorder = stepCount > 1;
  const isReordering = canReorder && isReorderRequested;

  const ladderActions = (
    <>
      {canReorder ? (
        <IconButton
          variant={isReordering ? 'strong' : 'surface'}
          icon={isReordering ? Check : ArrowUpDown}
          label={t(isReordering ? 'reorder.finish' : 'reorder.start')}
          onPress={() => setIsReorderRequested(!isReordering)}
        />
      ) : null}
      {isReordering ? null : (
        <IconButton
          variant="strong"
          icon={Plus}
          label={t('ladder.add')}
          onPress={() => navigation.navigate('StepEditor')}
        />
      )}
    </>
  );
  const header = (
    <>
      <TabHeader
        title={t('common:tabs.Practice')}
        actions={view === 'ladder' ? ladderActions : null}
      />
      {hasProgress ? (
        <SegmentedControl
          label={t('views.label')}
          options={VIEWS.map(value => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={value => navigation.setParams({ view: value })}
        />
      ) : null}
    </>
  );

  return view === 'ladder' ? (
    <LadderView header={header} isReordering={isReordering} />
  ) : (
    <ProgressView header={header} />
  );
}
