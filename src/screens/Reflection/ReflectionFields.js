import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ComfortPicker } from '../../components/ComfortPicker';
import { TextField } from '../../components/TextField';
import { MAX_TEXT_LENGTHS } from '../../domain/text';
import { createStylesHook } from '../../theme';
import { ExpectationBanner } from './ExpectationBanner';

export function ReflectionFields({ values, expectedComfort, onChange }) {
  const { t } = useTranslation('drive');
  const styles = useStyles();

  return (
    <>
      <AppText role="heading" variant="title" style={styles.question}>
        {t('reflection.comfortQuestion')}
      </AppText>
      <ComfortPicker
        label={t('reflection.comfortQuestion')}
        value={values.comfort}
        onChange={comfort => onChange({ comfort })}
      />
      {expectedComfort && values.comfort ? (
        <ExpectationBanner expectedComfort={expectedComfort} comfort={values.comfort} />
      ) : null}
      <TextField
        multiline
        label={t('reflection.noteLabel')}
        placeholder={t('reflection.notePlaceholder')}
        maxLength={MAX_TEXT_LENGTHS.reflectionNote}
        value={values.note}
        onChangeText={note => onChange({ note })}
      />
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  question: { marginTop: spacing.xs },
}));
