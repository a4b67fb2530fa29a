import { Trans } from 'react-i18next';
import { Text } from 'react-native';
import { useTheme } from '../theme';

/** The content of a headline: a string whose `<accent>` element takes the accent colour. */
export function AccentedText({ i18nKey }) {
  const { colors } = useTheme();

  return (
    <Trans
      i18nKey={i18nKey}
      components={{ accent: <Text style={{ color: colors.accentText }} /> }}
    />
  );
}
