import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/ToastHost';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectAccountState } from '../../store/accountSelectors';
import { syncNow } from '../../store/sync';
import { createStylesHook } from '../../theme';
import { getErrorMessage } from './errorMessage';
import { formatEmail } from './formatEmail';
import { useSyncSummary } from './useSyncSummary';

const EXPLAINED_STATUSES = ['signedOut', 'offline', 'failed', 'rejected'];

export function SyncStatusCard() {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { email } = useSelector(selectAccountState);
  const { icon, tone, status, text } = useSyncSummary();
  const syncing = useAsyncAction(() =>
    dispatch(syncNow()).then(
      () => showToast(t('account.syncFinished')),
      error => showToast(getErrorMessage(t, error)),
    ),
  );

  return (
    <Card isFlush>
      <ListRow
        accessible
        icon={icon}
        tone={tone}
        title={formatEmail(email)}
        subtitle={text}
        style={styles.summary}
      />
      <View style={styles.details}>
        {EXPLAINED_STATUSES.includes(status) ? (
          <AppText color="textSecondary">{t(`statusDetail.${status}`)}</AppText>
        ) : null}
        {status === 'signedOut' ? (
          <Button label={t('account.signInAgain')} onPress={() => navigation.navigate('SignIn')} />
        ) : (
          <Button
            variant="secondary"
            icon={RefreshCw}
            label={t('account.syncNow')}
            isLoading={syncing.isPending}
            onPress={syncing.run}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  summary: { paddingVertical: spacing.md },
  details: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
