import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Flag from 'lucide-react-native/icons/flag';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { isReturningAfterAbsence } from '../../domain/progress';
import { useDateFormats } from '../../hooks/useDateFormats';
import { selectReflections } from '../../store/progressSelectors';
import {
  selectDriveSessions,
  selectExerciseSessions,
  selectProfile,
  selectSteps,
} from '../../store/selectors';
import { createStylesHook } from '../../theme';
import { InfoCard } from '../../components/InfoCard';
import { LadderProgressCard } from '../Practice/LadderProgressCard';
import { ComfortCard } from './ComfortCard';
import { preventLineBreaks } from './dateText';

/** The completed steps, the comfort chart and the goals. */
export function ProgressOverview({ now }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate } = useDateFormats();
  const { goals } = useSelector(selectProfile);
  const hasSteps = useSelector(selectSteps).length > 0;
  const reflections = useSelector(selectReflections);
  const driveSessions = useSelector(selectDriveSessions);
  const exerciseSessions = useSelector(selectExerciseSessions);
  const firstReflection = reflections.at(-1);
  const ringCaption = t('ringCaption', {
    count: reflections.length,
    date: firstReflection && preventLineBreaks(formatDate(firstReflection.startedAt)),
  });

  return (
    <>
      {isReturningAfterAbsence({ driveSessions, exerciseSessions, now }) ? (
        <Banner tone="success" icon={Sprout} message={t('welcomeBack')} />
      ) : null}
      {hasSteps ? <LadderProgressCard caption={ringCaption} /> : null}
      {reflections.length > 0 ? (
        <ComfortCard reflections={reflections} />
      ) : (
        <InfoCard icon={ChartLine} label={t('chart.actualOnlyTitle')}>
          <AppText>{t('chart.empty')}</AppText>
        </InfoCard>
      )}
      {goals.length > 0 ? (
        <InfoCard
          icon={Flag}
          tone="success"
          label={t('goals', { count: goals.length })}
          onPress={() => navigation.navigate('EditGoals')}
        >
          <View style={styles.goals}>
            {goals.map(goal => (
              <AppText key={goal}>{goal}</AppText>
            ))}
          </View>
        </InfoCard>
      ) : null}
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  goals: { gap: spacing.xs },
}));
