import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '../../components/Chip';
import { listFilterTypes } from '../../domain/previewRows';
import { joinFacts } from '../../i18n/unitFormats';
import { createStylesHook } from '../../theme';

/** Narrows a long preview to one type of row. Render `filterChips`, which a short preview lacks. */
export function useRowFilter(rows) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const [chosenType, setChosenType] = useState(null);
  const types = listFilterTypes(rows);
  const activeType = types.includes(chosenType) ? chosenType : null;
  const filterRows = type => rows.filter(row => row.type === type);

  return {
    visibleRows: activeType ? filterRows(activeType) : rows,
    filterChips:
      types.length > 0 ? (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('preview.filter')}
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.chips}
        >
          {[null, ...types].map(type => (
            <Chip
              key={type}
              role="radio"
              label={
                type
                  ? joinFacts([t(`features.${type}.plural`), filterRows(type).length])
                  : t('preview.everything')
              }
              isSelected={type === activeType}
              onPress={() => setChosenType(type)}
            />
          ))}
        </ScrollView>
      ) : null,
  };
}

const useStyles = createStylesHook(({ sizes, spacing }) => ({
  scroller: { marginHorizontal: -sizes.screenPadding },
  chips: { gap: spacing.xs, paddingHorizontal: sizes.screenPadding, paddingVertical: 1 },
}));
