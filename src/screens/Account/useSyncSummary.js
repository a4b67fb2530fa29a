import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useDateFormats } from '../../hooks/useDateFormats';
import { useNow } from '../../hooks/useNow';
import {
  selectAccountState,
  selectSyncState,
  selectSyncStatus,
} from '../../store/accountSelectors';

const APPEARANCE_BY_STATUS = {
  unlinked: { icon: Smartphone, tone: 'accent' },
  signedOut: { icon: CloudAlert, tone: 'notice' },
  offline: { icon: CloudOff, tone: 'neutral' },
  failed: { icon: CloudAlert, tone: 'notice' },
  syncing: { icon: CloudUpload, tone: 'accent' },
  rejected: { icon: CloudAlert, tone: 'notice' },
  synced: { icon: CloudCheck, tone: 'success' },
};

/** Returns the sync status with its icon, tone and text. */
export function useSyncSummary() {
  const { t } = useTranslation('account');
  const { formatDate } = useDateFormats();
  const now = useNow();
  const status = useSelector(selectSyncStatus);
  const { lastSyncAt } = useSelector(selectAccountState);
  const { pendingCount, rejectedCount } = useSelector(selectSyncState);

  function describeLastSync() {
    const minuteCount = Math.max(0, differenceInMinutes(now, lastSyncAt));
    return minuteCount < 60
      ? t('status.synced', { count: minuteCount })
      : t('status.syncedOn', { date: formatDate(lastSyncAt) });
  }

  const count = status === 'rejected' ? rejectedCount : pendingCount;
  const text = status === 'synced' ? describeLastSync() : t(`status.${status}`, { count });
  return { ...APPEARANCE_BY_STATUS[status], status, text };
}
