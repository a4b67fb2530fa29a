import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import Sprout from 'lucide-react-native/icons/sprout';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { getFollowUp } from '../../domain/followUp';
import { isHardDrive } from '../../domain/reflections';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHapticCue } from '../../hooks/useHapticCue';
import { dismissFollowUp } from '../../store/followUp';
import { selectStepReflections } from '../../store/ladderSelectors';
import { selectStepById } from '../../store/selectors';
import { createStylesHook, useTheme } from '../../theme';
import { ProgressRing } from '../../components/ProgressRing';
import { useRingFill } from '../Practice/useRingFill';
import { SmallerStepSheet } from '../Step/SmallerStepSheet';

const APPEARANCES_BY_KIND = {
  completed: { icon: Check, tone: 'success' },
  hard: { icon: Heart, tone: 'accent' },
  repeated: { icon: Sprout, tone: 'accent' },
};

/** Acknowledges the reflection that was just saved, and offers a smaller step after a hard drive. */
export function FollowUpCard({ driveSession }) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const dispatch = useDispatch();
  const step = useSelector(state => selectStepById(state, driveSession.stepId));
  const reflections = useSelector(state => selectStepReflections(state, driveSession.stepId));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const ringFraction = useRingFill(1);
  const { kind, messageKey, ...values } = getFollowUp(driveSession, reflections);
  const { icon, tone } = APPEARANCES_BY_KIND[kind];
  const { foreground, background } = tones[tone];
  const title = t(`followUp.titles.${kind}`);
  useAnnouncement(title);
  useHapticCue(kind === 'completed' ? 'success' : null);

  return (
    <Card style={[styles.card, { backgroundColor: background, borderColor: background }]}>
      <ProgressRing
        fraction={ringFraction}
        size={56}
        strokeWidth={4}
        color={foreground}
        trackColor={colors.surface}
      >
        <Icon icon={icon} size={24} tint={foreground} />
      </ProgressRing>
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="smallLabel" align="center" style={[styles.text, { color: foreground }]}>
        {driveSession.stepTitle}
      </AppText>
      <AppText align="center" style={styles.text}>
        {t(`followUp.messages.${messageKey}`, values)}
      </AppText>
      {step && isHardDrive(driveSession) ? (
        <Button
          variant="secondary"
          label={t('followUp.smaller')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.action}
        />
      ) : null}
      <IconButton
        variant="plain"
        icon={X}
        label={t('common:actions.close')}
        onPress={() => dispatch(dismissFollowUp(driveSession))}
        style={styles.dismiss}
      />
      {step && isSheetOpen ? (
        <SmallerStepSheet step={step} onClose={() => setIsSheetOpen(false)} />
      ) : null}
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  card: { alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.lg },
  title: { alignSelf: 'stretch', marginTop: spacing.xs },
  text: { alignSelf: 'stretch' },
  action: { alignSelf: 'stretch', marginTop: spacing.xs },
  dismiss: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
}));
