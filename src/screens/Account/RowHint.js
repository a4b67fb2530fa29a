import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Hint } from '../../components/Hint';
import { createStylesHook } from '../../theme';
import { getErrorMessage } from './errorMessage';

/** Explains, under a list row, why its action failed. */
export function RowHint({ error }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (!error) {
    return null;
  }

  return (
    <View style={styles.hint}>
      <Hint message={getErrorMessage(t, error)} />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  hint: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
}));
