import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Hint } from '../../components/Hint';
import { createStylesHook } from '../../theme';
import { getErrorMessage } from './errorMessage';

/** Explains, under a list row, why its action failed. Without an `error`, it shows `message`. */
export function RowHint({ error, message }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (!error && !message) {
    return null;
  }

  return (
    <View style={styles.hint}>
      <Hint message={getErrorMessage(t, error) ?? message} />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  hint: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
}));
