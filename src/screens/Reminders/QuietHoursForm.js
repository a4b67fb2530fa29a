import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Hint } from '../../components/Hint';
import { useToast } from '../../components/ToastHost';
import { findQuietHoursError } from '../../domain/quietHours';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { updateProfile } from '../../store/records';
import { selectProfile } from '../../store/selectors';
import { createStylesHook } from '../../theme';
import { QuietHoursFields } from './QuietHoursFields';

const EMPTY_TIMES = { quietStart: null, quietEnd: null };

export function QuietHoursForm() {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { quietHours } = useSelector(selectProfile);
  const [draft, setDraft] = useState(null);
  const [openField, setOpenField] = useState(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const saving = useAsyncAction(saveQuietHours);
  const times = draft ?? quietHours ?? EMPTY_TIMES;
  const error = isSubmitted ? findQuietHoursError(times) : null;
  const savedState = quietHours ? 'on' : 'off';

  async function saveQuietHours(nextQuietHours) {
    setOpenField(null);
    await dispatch(updateProfile({ quietHours: nextQuietHours }));
    setDraft(null);
    setIsSubmitted(false);
    showToast(t(nextQuietHours ? 'quietHours.saved' : 'quietHours.cleared'));
  }

  function handleSave() {
    if (findQuietHoursError(times)) {
      setOpenField(null);
      setIsSubmitted(true);
    } else {
      saving.run(times);
    }
  }

  return (
    <View style={styles.form}>
      <View>
        <AppText role="heading" variant="label">
          {t('quietHours.title')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`quietHours.states.${draft ? 'unsaved' : savedState}`)}
        </AppText>
      </View>
      <QuietHoursFields
        times={times}
        invalidFields={error?.fields ?? []}
        openField={openField}
        onOpenFieldChange={setOpenField}
        onChange={patch => setDraft({ ...times, ...patch })}
      />
      {error ? <Hint message={t(`quietHours.hints.${error.code}`)} /> : null}
      {saving.error ? <Hint message={t('common:errors.saveFailed')} /> : null}
      <ButtonRow>
        <Button
          variant={draft ? 'primary' : 'secondary'}
          label={t('common:actions.save')}
          onPress={handleSave}
        />
        {times === EMPTY_TIMES ? null : (
          <Button
            variant="link"
            label={t('quietHours.clear')}
            onPress={() => saving.run(null)}
            style={styles.clear}
          />
        )}
      </ButtonRow>
    </View>
  );
}

const useStyles = createStylesHook(({ sizes, spacing }) => ({
  form: { gap: spacing.sm, padding: spacing.md },
  clear: { minHeight: sizes.buttonHeight },
}));
