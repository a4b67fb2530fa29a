import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListScreen } from '../../components/Screen/ListScreen';
import { DriveCard } from './DriveCard';
import { ExerciseCard } from './ExerciseCard';

const CARDS_BY_KIND = { drives: DriveCard, exercises: ExerciseCard };

// The header fills most of the first screen, so few rows are visible at first.
const INITIAL_ROW_COUNT = 4;
const WINDOW_SCREEN_COUNT = 9;

/** A virtualised list of `sessions` under `header`. `kind` is drives or exercises. */
export function HistoryScreen({ kind = 'drives', sessions, header }) {
  const { t } = useTranslation('progress');
  const SessionCard = CARDS_BY_KIND[kind];

  return (
    <ListScreen
      header={header}
      data={sessions}
      renderItem={({ item }) => <SessionCard session={item} />}
      ListEmptyComponent={
        <Card>
          <AppText color="textSecondary">{t(`history.${kind}.empty`)}</AppText>
        </Card>
      }
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SCREEN_COUNT}
    />
  );
}
