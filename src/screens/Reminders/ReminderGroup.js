import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useDateFormats } from '../../hooks/useDateFormats';
import { selectProfile } from '../../store/selectors';
import { QuietHoursForm } from './QuietHoursForm';
import { ReminderSwitch } from './ReminderSwitch';
import { formatQuietHoursShift } from './reminderText';
import { ScheduleSheet } from './ScheduleSheet';

export function ReminderGroup() {
  const { t } = useTranslation('settings');
  const { formatTimeOfDay } = useDateFormats();
  const profile = useSelector(selectProfile);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListGroup>
        <ReminderSwitch />
        {profile.remindersOn ? (
          <ListRow
            icon={CalendarClock}
            title={t('schedule.title')}
            subtitle={formatQuietHoursShift({ t, formatTimeOfDay }, profile)}
            onPress={() => setIsEditing(true)}
          />
        ) : null}
        <QuietHoursForm />
      </ListGroup>
      {isEditing ? <ScheduleSheet onClose={() => setIsEditing(false)} /> : null}
    </>
  );
}
