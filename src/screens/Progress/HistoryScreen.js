import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListScreen } from '../../components/Screen/ListScreen';
import { InfoCard } from '../../components/InfoCard';
import { DriveCard } from './DriveCard';
import { ExerciseCard } from './ExerciseCard';

const CARDS_BY_KIND = { drives: DriveCard, exercises: ExerciseCard };
const EMPTY_ICONS_BY_KIND = { drives: NotebookPen, exercises: Wind };

// The header fills most of the first screen, so few rows are visible at first.
const INITIAL_ROW_COUNT = 4;
const WINDOW_SCREEN_COUNT = 9;

/** A virtualised list of `sessions` under `header`. `kind` is drives or exercises. */
export function HistoryScreen({ kind = 'drives', sessions, header }) {
  const SessionCard = CARDS_BY_KIND[kind];

  return (
    <ListScreen
      header={header}
      data={sessions}
      renderItem={({ item }) => <SessionCard session={item} />}
      ListEmptyComponent={<EmptyHistory kind={kind} />}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SCREEN_COUNT}
    />
  );
}

function EmptyHistory({ kind }) {
  const { t } = useTranslation('progress');

  return (
    <InfoCard icon={EMPTY_ICONS_BY_KIND[kind]} label={t('history.emptyLabel')}>
      <AppText>{t(`history.${kind}.empty`)}</AppText>
    </InfoCard>
  );
}
