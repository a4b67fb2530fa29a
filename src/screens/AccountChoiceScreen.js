import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { AccentedText } from '../components/AccentedText';
import { GroupLabel } from '../components/GroupLabel';
import { Card } from '../components/Card';
import { Hint } from '../components/Hint';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { BackButton } from '../components/Screen/BackButton';
import { Screen } from '../components/Screen/Screen';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { ConfirmSheet } from '../components/Sheet/ConfirmSheet';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { hasProgressWithoutBackup, revokeUnlinkedSignIn } from '../store/account';
import { DataTotals } from './Account/DataTotals';
import { getErrorMessage } from './Account/errorMessage';
import { formatEmail } from './Account/formatEmail';
import { useAccountLinking } from './Account/useAccountLinking';

export function AccountChoiceScreen({ route }) {
  const { signIn } = route.params;
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const linkAccount = useAccountLinking();
  const [removalTextKey, setRemovalTextKey] = useState(null);
  const copying = useAsyncAction(() => linkAccount(signIn));
  const backupCheck = useAsyncAction(async () => {
    const isOnlyCopy = await dispatch(hasProgressWithoutBackup(signIn));
    setRemovalTextKey(isOnlyCopy ? 'choice.removeOnlyCopy' : 'choice.removeBackedUp');
  });

  useEffect(() => {
    return () => {
      dispatch(revokeUnlinkedSignIn(signIn));
    };
  }, [dispatch, signIn]);

  return (
    <Screen>
      <ScreenHeader
        leading={<BackButton kind="close" />}
        title={<AccentedText i18nKey="account:choice.title" />}
        subtitle={t('choice.subtitle', { email: formatEmail(signIn.email) })}
      />
      <GroupLabel title={t('choice.onPhone')} />
      <Card>
        <DataTotals />
      </Card>
      <GroupLabel title={t('choice.options')} />
      <ListGroup>
        <ListRow
          icon={Copy}
          title={t('choice.copy')}
          subtitle={t('choice.copyDetail')}
          onPress={copying.run}
        />
        <ListRow
          icon={Eraser}
          title={t('choice.remove')}
          subtitle={t('choice.removeDetail')}
          onPress={backupCheck.run}
        />
      </ListGroup>
      <Hint message={getErrorMessage(t, copying.error ?? backupCheck.error)} />
      {removalTextKey ? (
        <ConfirmSheet
          title={t(`${removalTextKey}.title`)}
          message={t(`${removalTextKey}.message`)}
          confirmLabel={t(`${removalTextKey}.confirm`)}
          onConfirm={() => linkAccount(signIn, { shouldRemoveProgress: true })}
          onClose={() => setRemovalTextKey(null)}
        />
      ) : null}
    </Screen>
  );
}
