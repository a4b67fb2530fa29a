import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CODE_LENGTH, parseSignInCode } from '../../domain/signInInput';
import { createStylesHook, useTheme } from '../../theme';

/** One invisible input covers the six cells, so that paste and autofill deliver the whole code. */
export function CodeInput({ code, isInvalid, onChange }) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isInvalid && styles.invalidCell,
              isFocused && index === code.length && styles.activeCell,
            ]}
          >
            <AppText variant="display" style={styles.digit}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('code.label')}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        keyboardAppearance={colorScheme}
        value={code}
        onBlur={() => setIsFocused(false)}
        onChangeText={text => onChange(parseSignInCode(text))}
        onFocus={() => setIsFocused(true)}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText, radii, spacing }) => ({
  cells: { flexDirection: 'row', gap: spacing.xs, marginVertical: spacing.xs },
  cell: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  invalidCell: { borderColor: colors.noticeText },
  activeCell: { borderWidth: 2, borderColor: colors.accentText },
  digit: { fontSize: isLargeText ? 34 : 26, letterSpacing: 0 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
}));
