import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FocusedStatusBar } from '../../components/Screen/FocusedStatusBar';
import { ScreenFrame } from '../../components/Screen/ScreenFrame';
import { ScrollBody } from '../../components/Screen/ScrollBody';
import { EXERCISE_DURATIONS_S, getBreathPhase, getExercisePrompt } from '../../domain/breathing';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHapticCue } from '../../hooks/useHapticCue';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { createStylesHook } from '../../theme';
import { BreathingFigure } from './BreathingFigure';
import { ExerciseBackdrop } from './ExerciseBackdrop';
import { ExerciseControls } from './ExerciseControls';
import { ExerciseHeader } from './ExerciseHeader';
import { useExerciseRecording } from './useExerciseRecording';
import { useExerciseTimer } from './useExerciseTimer';

const HAPTIC_CUES_BY_PHASE = { inhale: 'inhale', exhale: 'exhale', finished: 'success' };

function getPlayerPhase({ elapsedS, isRunning, isFinished }) {
  if (isFinished) {
    return 'finished';
  }
  return isRunning ? getBreathPhase(elapsedS) : 'paused';
}

export function ExercisePlayer({ kind, onRepeat, onDone }) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const durationS = EXERCISE_DURATIONS_S[kind];
  const recordSecondsDone = useExerciseRecording(kind);
  const timer = useExerciseTimer(durationS, recordSecondsDone);
  const phase = getPlayerPhase(timer);
  const promptKey = timer.isRunning ? getExercisePrompt(kind, timer.elapsedS) : undefined;
  const prompt = promptKey && t(`player.prompts.${promptKey}`);
  const title = t(`player.phases.${phase}.title`);
  useKeepAwake(!timer.isFinished);
  useHapticCue(HAPTIC_CUES_BY_PHASE[phase]);
  useAnnouncement(title);
  useAnnouncement(prompt);

  return (
    <ScreenFrame backdrop={<ExerciseBackdrop />}>
      <FocusedStatusBar barStyle="light-content" />
      <ScrollBody contentStyle={styles.content}>
        <ExerciseHeader title={t(`exercises.${kind}.title`)} />
        <BreathingFigure elapsedS={timer.animatedElapsedS} durationS={durationS} />
        <View style={styles.instruction}>
          <AppText variant="display" align="center">
            {title}
          </AppText>
          <AppText color={prompt ? 'text' : 'textSecondary'} align="center" style={styles.text}>
            {prompt ?? t(`player.phases.${phase}.text`)}
          </AppText>
        </View>
        <ExerciseControls
          remainingS={durationS - timer.elapsedS}
          isRunning={timer.isRunning}
          onTogglePause={timer.togglePause}
          onRepeat={onRepeat}
          onDone={onDone}
        />
      </ScrollBody>
    </ScreenFrame>
  );
}

const useStyles = createStylesHook(({ isLargeText, spacing, typography }) => ({
  content: { paddingBottom: spacing.xs },
  instruction: { flexGrow: 0.35, alignItems: 'center', gap: spacing.xs },
  // Room for a prompt, so that the figure stays still when the text changes.
  text: {
    minHeight: typography.body.lineHeight * (isLargeText ? 4 : 2),
    maxWidth: typography.body.fontSize * 19,
  },
}));
