import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ComfortPicker } from '../../components/ComfortPicker';
import { WrapRow } from '../../components/WrapRow';
import { createStylesHook } from '../../theme';

/** The rating is optional, so choosing the selected value clears it. */
export function ExpectedComfortField({ value, onChange }) {
  const { t } = useTranslation('drive');
  const styles = useStyles();

  return (
    <>
      <WrapRow style={styles.header}>
        <AppText variant="label" style={styles.question}>
          {t('parked.expectation')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('parked.optional')}
        </AppText>
      </WrapRow>
      <ComfortPicker
        label={t('parked.expectation')}
        value={value}
        onChange={comfort => onChange(comfort === value ? null : comfort)}
      />
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  header: { justifyContent: 'space-between', rowGap: 0, marginTop: spacing.xxs },
  question: { flexShrink: 1 },
}));
