import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconButton } from '../../components/IconButton';

const SECONDS_PER_MINUTE = 60;
const PAUSE_BUTTON_SIZE = 68;

function formatCountdown(totalSeconds) {
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const seconds = String(totalSeconds % SECONDS_PER_MINUTE).padStart(2, '0');
  return `${minutes}:${seconds}`;
}

export function ExerciseControls({ remainingS, isRunning, onTogglePause, onRepeat, onDone }) {
  const { t } = useTranslation('home');

  return (
    <>
      <AppText role="timer" variant="title" align="center" style={styles.countdown}>
        {formatCountdown(remainingS)}
      </AppText>
      <View style={styles.actions}>
        {remainingS > 0 ? (
          <IconButton
            variant="strong"
            icon={isRunning ? Pause : Play}
            label={t(isRunning ? 'player.pause' : 'player.resume')}
            onPress={onTogglePause}
            style={styles.pause}
          />
        ) : (
          <ButtonRow>
            <Button
              variant="secondary"
              icon={Repeat}
              label={t('player.repeat')}
              onPress={onRepeat}
            />
            <Button label={t('common:actions.done')} onPress={onDone} style={styles.done} />
          </ButtonRow>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { fontVariant: ['tabular-nums'] },
  actions: { minHeight: PAUSE_BUTTON_SIZE, justifyContent: 'flex-end' },
  done: { minWidth: 132 },
  pause: { width: PAUSE_BUTTON_SIZE, height: PAUSE_BUTTON_SIZE, alignSelf: 'center' },
});
