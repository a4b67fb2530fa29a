import Timer from 'lucide-react-native/icons/timer';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { EXERCISE_DURATIONS_S } from '../../domain/breathing';
import { useDateFormats } from '../../hooks/useDateFormats';
import { joinFacts } from '../../i18n/unitFormats';

const BADGES_BY_KIND = {
  reset30: { icon: Wind, tone: 'success' },
  prep120: { icon: Timer, tone: 'accent' },
};

export function ExerciseCard({ session: { kind, startedAt, secondsDone } }) {
  const { t } = useTranslation('progress');
  const { formatDay, formatTime } = useDateFormats();
  const isPartial = secondsDone < EXERCISE_DURATIONS_S[kind];

  return (
    <Card isFlush>
      <ListRow
        accessible
        {...BADGES_BY_KIND[kind]}
        title={t(`home:exercises.${kind}.title`)}
        subtitle={joinFacts([
          formatDay(startedAt),
          formatTime(startedAt),
          isPartial && t('history.seconds', { count: secondsDone }),
        ])}
      />
    </Card>
  );
}
