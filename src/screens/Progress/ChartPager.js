import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../theme';

/** Shows `label` between the buttons for the adjacent pages. Page 0 is the newest. */
export function ChartPager({ label, pageIndex, pageCount, onChange }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const [hasChangedPage, setHasChangedPage] = useState(false);
  useAnnouncement(hasChangedPage ? label : null);

  function handleChange(nextPageIndex) {
    setHasChangedPage(true);
    onChange(nextPageIndex);
  }

  return (
    <View style={styles.pager}>
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label={t('chart.earlier')}
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => handleChange(pageIndex + 1)}
      />
      <AppText variant="tag" align="center" style={styles.label}>
        {label}
      </AppText>
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label={t('chart.later')}
        isDisabled={pageIndex === 0}
        onPress={() => handleChange(pageIndex - 1)}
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
