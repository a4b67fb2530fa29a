import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import { Touchable } from '../../components/Touchable';
import { useUnitFormats } from '../../hooks/useUnitFormats';
import { createStylesHook, useTheme } from '../../theme';
import { FEATURE_ICONS } from '../Routes/featureIcons';
import { describeRow } from './rowText';

const TONE_BY_TYPE = {
  parking: 'success',
  highwayExit: 'success',
  plain: 'neutral',
  note: 'notice',
};

/** One thing on the way. `children` are its actions, which show while it is selected. */
export function PreviewRow({ row, isFirst, isLast, isSelected, onPress, children }) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const formats = useUnitFormats();
  const { title, detail } = describeRow(t, formats, row);
  const time = formats.formatMinutes(row.offsetS);

  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        isSelected && styles.selected,
      ]}
    >
      <Touchable aria-expanded={isSelected} onPress={onPress} style={styles.summary}>
        <AppText variant="tag" color="textSecondary" style={styles.time}>
          {time}
        </AppText>
        {isLargeText ? null : (
          <IconBadge icon={FEATURE_ICONS[row.type]} tone={TONE_BY_TYPE[row.type]} />
        )}
        <View style={styles.text}>
          <AppText variant="label">{title}</AppText>
          {detail ? (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          ) : null}
        </View>
      </Touchable>
      {isSelected ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, fontScale, isLargeText, radii, spacing }) => ({
  row: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  selected: { backgroundColor: colors.surfaceMuted },
  summary: {
    paddingHorizontal: 14,
    paddingVertical: 9,
    ...(isLargeText ? {} : { flexDirection: 'row', alignItems: 'center', gap: spacing.sm }),
  },
  time: isLargeText ? {} : { width: 46 * fontScale, marginRight: -spacing.xxs },
  text: { flex: isLargeText ? undefined : 1 },
  actions: { paddingHorizontal: 14, paddingBottom: spacing.sm },
}));
