import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStylesHook } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Says why something cannot be saved yet, also to screen readers. Renders nothing without `message`. */
export function Hint({ message }) {
  const styles = useStyles();
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View style={styles.hint}>
      <View style={styles.icon}>
        <Icon icon={Info} size={16} color="noticeText" />
      </View>
      <AppText color="noticeText" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ typography }) => ({
  hint: { flexDirection: 'row', gap: 6 },
  icon: { height: typography.body.lineHeight, justifyContent: 'center' },
  message: { flex: 1 },
}));
