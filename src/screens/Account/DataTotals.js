import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { selectDriveSessions, selectRoutes, selectSteps } from '../../store/selectors';
import { createStylesHook } from '../../theme';

/** Counts what this phone holds. */
export function DataTotals() {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const counts = {
    steps: useSelector(selectSteps).length,
    drives: useSelector(selectDriveSessions).length,
    routes: useSelector(selectRoutes).length,
  };
  const totals = Object.entries(counts).filter(([, count]) => count > 0);

  if (totals.length === 0) {
    return (
      <>
        <AppText variant="title">{t('totals.empty')}</AppText>
        <AppText color="textSecondary">{t('totals.emptyDetail')}</AppText>
      </>
    );
  }

  return (
    <View style={styles.totals}>
      {totals.map(([name, count]) => (
        <View key={name} accessible style={styles.total}>
          <AppText variant="display">{t('totals.count', { count })}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`totals.${name}`, { count })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ fontScale, spacing }) => ({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  total: { flexGrow: 1, flexBasis: 72 * fontScale, alignItems: 'center' },
}));
