import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AccentedText } from '../components/AccentedText';
import { GroupLabel } from '../components/GroupLabel';
import { ListGroup } from '../components/ListGroup';
import { Screen } from '../components/Screen/Screen';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { SegmentedControl } from '../components/SegmentedControl';
import { SwitchRow } from '../components/SwitchRow';
import { summarizePeriod, SUMMARY_PERIODS } from '../domain/summary';
import { useDateFormats } from '../hooks/useDateFormats';
import { useNow } from '../hooks/useNow';
import { useTimeZone } from '../hooks/useTimeZone';
import { selectLadder } from '../store/ladderSelectors';
import { selectReflections } from '../store/progressSelectors';
import { selectExerciseSessions, selectProfile } from '../store/selectors';
import { ShareTextButton } from './Summary/ShareTextButton';
import { SummaryPreview } from './Summary/SummaryPreview';
import { buildSummaryDocument, formatSummaryText } from './Summary/summaryText';

export function SummaryScreen() {
  const { t } = useTranslation('progress');
  const now = useNow();
  const timeZone = useTimeZone();
  const { formatDate } = useDateFormats();
  const profile = useSelector(selectProfile);
  const ladder = useSelector(selectLadder);
  const reflections = useSelector(selectReflections);
  const exerciseSessions = useSelector(selectExerciseSessions);
  const [period, setPeriod] = useState('month');
  const [includesNotes, setIncludesNotes] = useState(false);
  const summary = summarizePeriod({ period, now, timeZone, ladder, reflections, exerciseSessions });
  const summaryDocument = buildSummaryDocument(
    { t, formatDate },
    { summary, profile, includesNotes },
  );

  return (
    <Screen
      footer={
        <ShareTextButton label={t('summary.share')} text={formatSummaryText(summaryDocument)} />
      }
    >
      <ScreenHeader
        title={<AccentedText i18nKey="progress:summary.title" />}
        subtitle={t('summary.subtitle')}
      />
      <SegmentedControl
        label={t('summary.period')}
        options={SUMMARY_PERIODS.map(value => ({ value, label: t(`summary.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <ListGroup>
        <SwitchRow
          icon={NotebookPen}
          title={t('summary.includeNotes')}
          isOn={includesNotes}
          onChange={setIncludesNotes}
        />
      </ListGroup>
      <GroupLabel title={t('preview')} />
      <SummaryPreview summaryDocument={summaryDocument} />
    </Screen>
  );
}
