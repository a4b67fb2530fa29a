import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useNow } from '../../hooks/useNow';
import { selectDriveSessions, selectExerciseSessions, selectSteps } from '../../store/selectors';
import { HistoryScreen } from './HistoryScreen';
import { ProgressOverview } from './ProgressOverview';
import { SituationList } from './SituationList';
import { UnrecordedDriveRow } from './UnrecordedDriveRow';

const SELECTORS_BY_KIND = { drives: selectDriveSessions, exercises: selectExerciseSessions };

/** The Progress half of the Practice tab. `header` is the tab's title and its view switch. */
export function ProgressView({ header }) {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  // Read here, so that "Today" in the rows is also refreshed after midnight.
  const now = useNow();
  const [kind, setKind] = useState('drives');
  const sessions = useSelector(SELECTORS_BY_KIND[kind]);
  const hasSteps = useSelector(selectSteps).length > 0;
  const kindOptions = Object.keys(SELECTORS_BY_KIND).map(value => ({
    value,
    label: t(`history.${value}.label`),
  }));

  return (
    <HistoryScreen
      kind={kind}
      sessions={sessions}
      header={
        <>
          {header}
          <ProgressOverview now={now} />
          <SituationList />
          <SectionHeader
            title={t('history.title')}
            actionLabel={t('summary.open')}
            onAction={() => navigation.navigate('Summary')}
          />
          <SegmentedControl
            label={t('history.title')}
            options={kindOptions}
            value={kind}
            onChange={setKind}
          />
          {kind === 'drives' && hasSteps ? (
            <UnrecordedDriveRow onPress={() => navigation.navigate('UnrecordedDrive')} />
          ) : null}
        </>
      }
    />
  );
}
