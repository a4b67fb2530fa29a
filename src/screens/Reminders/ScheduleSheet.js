import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { SaveButton } from '../../components/SaveButton';
import { Sheet } from '../../components/Sheet/Sheet';
import { useDateFormats } from '../../hooks/useDateFormats';
import { updateProfile } from '../../store/records';
import { selectProfile } from '../../store/selectors';
import { DayPicker } from './DayPicker';
import { formatQuietHoursShift } from './reminderText';
import { TimeField } from './TimeField';
import { TimePickerPanel } from './TimePickerPanel';

export function ScheduleSheet({ onClose }) {
  const { t } = useTranslation('settings');

  return (
    <Sheet title={t('schedule.title')} message={t('schedule.message')} onClose={onClose}>
      <ScheduleForm onSaved={onClose} />
      <Button variant="secondary" label={t('common:actions.cancel')} onPress={onClose} />
    </Sheet>
  );
}

function ScheduleForm({ onSaved }) {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const { formatTimeOfDay } = useDateFormats();
  const profile = useSelector(selectProfile);
  // Only edited fields are saved, so that a change that syncs in meanwhile is kept.
  const [edits, setEdits] = useState({});
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { reminderDays, reminderTime } = { ...profile, ...edits };
  const hasDays = reminderDays.length > 0;
  const shiftMessage = formatQuietHoursShift({ t, formatTimeOfDay }, { ...profile, reminderTime });

  async function handleSave() {
    if (hasDays) {
      await dispatch(updateProfile(edits));
      onSaved();
    }
  }

  return (
    <>
      <DayPicker
        value={reminderDays}
        onChange={days => setEdits({ ...edits, reminderDays: days })}
      />
      {hasDays ? null : <Hint message={t('schedule.missingDays')} />}
      <TimeField
        label={t('schedule.time')}
        value={reminderTime}
        isOpen={isPickerOpen}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen ? (
        <TimePickerPanel
          label={t('schedule.picker')}
          value={reminderTime}
          onChange={time => setEdits({ ...edits, reminderTime: time })}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
      {shiftMessage ? <Banner isAnnounced icon={BellOff} message={shiftMessage} /> : null}
      <SaveButton onSave={handleSave} />
    </>
  );
}
