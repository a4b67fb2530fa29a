import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createStylesHook, useTheme } from '../../theme';

export function SearchProgress({ label }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden color={colors.accentText} />
      <AppText color="textSecondary" align="center">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  progress: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
}));
