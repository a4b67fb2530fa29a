import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { SITUATION_ICONS } from '../../components/situationIcons';
import { createStylesHook } from '../../theme';

/** A radio group of `situations`, on one line that scrolls to the edges of the screen. */
export function SituationChips({ situations, value, onChange }) {
  const { t } = useTranslation('practice');
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={t('editor.situation')} style={styles.chips}>
        {situations.map(situation => (
          <Chip
            key={situation}
            role="radio"
            icon={SITUATION_ICONS[situation]}
            label={t(`common:situations.${situation}`)}
            isSelected={situation === value}
            onPress={() => onChange(situation)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ sizes, spacing }) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -sizes.screenPadding },
  chips: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: 2,
  },
}));
