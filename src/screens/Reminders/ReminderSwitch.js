import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { SwitchRow } from '../../components/SwitchRow';
import { useAutoSave } from '../../hooks/useAutoSave';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { updateProfile } from '../../store/records';
import { selectHasSchedulingFailed } from '../../store/reminderSlice';
import { selectProfile } from '../../store/selectors';
import { createStylesHook } from '../../theme';
import { usePermissionAction } from '../../hooks/usePermissionAction';
import { formatReminderDays } from './reminderText';

/** Switches reminders on and off, and explains whatever prevents their delivery. */
export function ReminderSwitch() {
  const { t } = useTranslation('settings');
  const saveChange = useAutoSave();
  const { formatTimeOfDay } = useDateFormats();
  const { remindersOn, reminderDays, reminderTime } = useSelector(selectProfile);
  const hasSchedulingFailed = useSelector(selectHasSchedulingFailed);
  const permission = useNotificationPermission();
  const { canRequest, changePermission } = usePermissionAction(permission);
  const isPermissionMissing = ![null, 'granted'].includes(permission.status);
  const schedule = t('reminders.schedule', {
    days: formatReminderDays(t, reminderDays),
    time: formatTimeOfDay(reminderTime),
  });

  async function handleChange(isOn) {
    if (isOn && canRequest) {
      await changePermission();
    }
    saveChange(updateProfile({ remindersOn: isOn }));
  }

  return (
    <>
      <SwitchRow
        icon={Bell}
        title={t('reminders.title')}
        subtitle={remindersOn ? schedule : t('reminders.off')}
        isOn={remindersOn}
        onChange={handleChange}
      />
      {remindersOn && isPermissionMissing ? (
        <DeliveryNotice
          message={t('reminders.notPermitted')}
          actionLabel={t(canRequest ? 'reminders.allow' : 'reminders.openSettings')}
          onAction={changePermission}
        />
      ) : null}
      {remindersOn && hasSchedulingFailed ? (
        <DeliveryNotice message={t('reminders.schedulingFailed')} />
      ) : null}
    </>
  );
}

function DeliveryNotice(bannerProps) {
  return (
    <View style={useStyles().notice}>
      <Banner isAnnounced tone="notice" icon={BellOff} {...bannerProps} />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  notice: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
