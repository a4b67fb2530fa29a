import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ComfortPicker } from '../../components/ComfortPicker';
import { Hint } from '../../components/Hint';
import { TextField } from '../../components/TextField';
import { MAX_TEXT_LENGTHS } from '../../domain/text';
import { createStylesHook } from '../../theme';
import { ExpectationBanner } from './ExpectationBanner';

/** `form` is the result of useReflectionForm. */
export function ReflectionFields({ form, expectedComfort }) {
  const { t } = useTranslation('drive');
  const styles = useStyles();
  const { values, isSubmitted, updateValues, recordFieldLayout } = form;

  return (
    <>
      <View onLayout={event => recordFieldLayout('comfort', event)} style={styles.comfortField}>
        <AppText role="heading" variant="title">
          {t('reflection.comfortQuestion')}
        </AppText>
        {isSubmitted && !values.comfort ? <Hint message={t('reflection.comfortHint')} /> : null}
        <ComfortPicker
          label={t('reflection.comfortQuestion')}
          value={values.comfort}
          onChange={comfort => updateValues({ comfort })}
        />
        {expectedComfort && values.comfort ? (
          <ExpectationBanner expectedComfort={expectedComfort} comfort={values.comfort} />
        ) : null}
      </View>
      <View onLayout={event => recordFieldLayout('note', event)} style={styles.noteField}>
        <TextField
          multiline
          label={t('reflection.noteLabel')}
          placeholder={t('reflection.notePlaceholder')}
          maxLength={MAX_TEXT_LENGTHS.reflectionNote}
          value={values.note}
          onChangeText={note => updateValues({ note })}
        />
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  comfortField: { gap: spacing.sm, paddingTop: spacing.sm },
  noteField: { paddingTop: spacing.xs },
}));
