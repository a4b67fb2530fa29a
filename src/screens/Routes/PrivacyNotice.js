import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useAutoSave } from '../../hooks/useAutoSave';
import { updateDeviceState } from '../../store/records';
import { selectDeviceState } from '../../store/selectors';
import { createStylesHook, useTheme } from '../../theme';

/** Says where a search goes, until the user dismisses it. */
export function PrivacyNotice() {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const saveChange = useAutoSave();
  const isDismissed = useSelector(state => selectDeviceState(state).isSearchNoticeDismissed);

  function handleDismiss() {
    saveChange(updateDeviceState({ isSearchNoticeDismissed: true }));
  }

  if (isDismissed) {
    return null;
  }
  return (
    <View style={styles.notice}>
      {isLargeText ? null : <Icon icon={Lock} size={16} color="textSecondary" />}
      <AppText variant="caption" color="textSecondary" style={styles.message}>
        {t('privacy.notice')}
      </AppText>
      <IconButton icon={X} variant="plain" label={t('privacy.dismiss')} onPress={handleDismiss} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.surfaceMuted,
  },
  message: { flex: 1, marginLeft: spacing.sm, marginVertical: spacing.xs },
}));
