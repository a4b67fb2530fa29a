import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { createStylesHook } from '../../theme';

/** Shows `label` between the buttons for the adjacent pages. Page 0 is the newest. */
export function ChartPager({ label, pageIndex, pageCount, onChange }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();

  return (
    <View style={styles.pager}>
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label={t('chart.earlier')}
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
      <AppText aria-live="polite" variant="tag" align="center" style={styles.label}>
        {label}
      </AppText>
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label={t('chart.later')}
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  label: { flex: 1, paddingVertical: spacing.xs },
}));
