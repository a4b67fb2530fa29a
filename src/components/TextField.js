import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { countCodePoints, normalizeLine, normalizeText } from '../domain/text';
import { createStylesHook, useTheme } from '../theme';
import { AppText } from './AppText';
import { Hint } from './Hint';

/**
 * A labelled input with its hint. Text past `maxLength` is kept and gets a hint,
 * because TextInput's own limit counts UTF-16 units and silently cuts a paste.
 */
export function TextField({
  label,
  isLabelHidden = false,
  hint,
  maxLength,
  value,
  multiline = false,
  ...inputProps
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(multiline ? normalizeText(value) : normalizeLine(value));
  const message = length > maxLength ? t('textField.tooLong', { count: length - maxLength }) : hint;

  return (
    <View style={styles.field}>
      {isLabelHidden ? null : (
        <AppText aria-hidden variant="label">
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        keyboardAppearance={colorScheme}
        multiline={multiline}
        scrollEnabled={!multiline}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(message) && styles.invalid,
        ]}
        {...inputProps}
      />
      {message || maxLength ? (
        <View style={styles.footer}>
          <View style={styles.hint}>
            <Hint message={message} />
          </View>
          {maxLength ? (
            <AppText variant="caption" color="textSecondary" align="right">
              {t('textField.counter', { length, maxLength })}
            </AppText>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(
  ({ colors, isLargeText, radii, sizes, spacing, typography }) => ({
    field: { gap: spacing.xs },
    // lineHeight is left out of a single-line input, where it shifts the text on iOS.
    input: {
      fontFamily: typography.input.fontFamily,
      fontSize: typography.input.fontSize,
      minHeight: sizes.buttonHeight,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.input,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
      color: colors.text,
    },
    multiline: {
      lineHeight: typography.input.lineHeight,
      minHeight: typography.input.lineHeight * 4 + spacing.xl,
      textAlignVertical: 'top',
    },
    focused: {
      borderColor: colors.accent,
      outlineColor: colors.accent,
      outlineStyle: 'solid',
      outlineWidth: 1,
    },
    invalid: {
      borderColor: colors.noticeText,
      outlineColor: colors.noticeText,
      outlineStyle: 'solid',
      outlineWidth: 1,
    },
    footer: { flexDirection: isLargeText ? 'column' : 'row', columnGap: spacing.sm },
    hint: { flex: isLargeText ? undefined : 1 },
  }),
);
