import Vibrate from 'lucide-react-native/icons/vibrate';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { BackButton } from '../../components/Screen/BackButton';
import { useAutoSave } from '../../hooks/useAutoSave';
import { updateProfile } from '../../store/records';
import { selectProfile } from '../../store/selectors';
import { createStylesHook } from '../../theme';
import { exerciseColors } from '../../theme/colors';

export function ExerciseHeader({ title }) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const saveChange = useAutoSave();
  const { hapticsOn } = useSelector(selectProfile);

  return (
    <View style={styles.header}>
      <BackButton kind="close" style={styles.control} />
      <AppText role="heading" variant="label" align="center" style={styles.title}>
        {title}
      </AppText>
      <IconButton
        role="switch"
        aria-checked={hapticsOn}
        icon={hapticsOn ? Vibrate : VibrateOff}
        label={t('player.haptics')}
        onPress={() => saveChange(updateProfile({ hapticsOn: !hapticsOn }))}
        style={styles.control}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
  control: { backgroundColor: exerciseColors.control },
}));
