import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AccentedText } from '../components/AccentedText';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen/Screen';
import { TabHeader } from '../components/Screen/TabHeader';
import { getDayPeriod } from '../domain/dayPeriod';
import { useNow } from '../hooks/useNow';
import { useTimeZone } from '../hooks/useTimeZone';
import { selectFollowUpSession } from '../store/followUp';
import { selectNextDrive } from '../store/ladderSelectors';
import { SupportList } from './Drive/SupportList';
import { useSupportActions } from './Drive/useSupportActions';
import { CurrentStepCard } from './Home/CurrentStepCard';
import { ExerciseTiles } from './Home/ExerciseTiles';
import { FollowUpCard } from './Home/FollowUpCard';
import { NextDriveCard } from './Home/NextDriveCard';
import { PendingReflectionCard } from './Home/PendingReflectionCard';
import { TipCard } from './Tips/TipCard';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation('home');
  const now = useNow();
  const timeZone = useTimeZone();
  const nextDrive = useSelector(selectNextDrive);
  const followUpSession = useSelector(selectFollowUpSession);
  const { panicHelp } = useSupportActions();

  // The key resets the scroll position, so that a new follow-up is in view.
  return (
    <Screen key={followUpSession?.id}>
      <TabHeader
        title={<AccentedText i18nKey={`home:greetings.${getDayPeriod(now, timeZone)}`} />}
        subtitle={t('subtitle')}
        actions={
          <IconButton
            icon={Phone}
            label={t('contacts')}
            onPress={() => navigation.navigate('Contacts')}
          />
        }
      />
      {followUpSession ? <FollowUpCard driveSession={followUpSession} /> : null}
      <PendingReflectionCard now={now} />
      <CurrentStepCard nextDrive={nextDrive} />
      <ExerciseTiles />
      <TipCard
        step={nextDrive.step}
        onOpen={situation => navigation.navigate('Tips', { situation })}
      />
      <NextDriveCard nextDrive={nextDrive} />
      <SupportList actions={[panicHelp]} />
    </Screen>
  );
}
