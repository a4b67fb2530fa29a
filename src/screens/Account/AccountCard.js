import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { selectAccountState } from '../../store/accountSelectors';
import { formatEmail } from './formatEmail';
import { useSyncSummary } from './useSyncSummary';

export function AccountCard() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { accountId, email, goalCandidates } = useSelector(selectAccountState);
  const { icon, tone, text } = useSyncSummary();

  return (
    <ListGroup>
      <ListRow
        icon={icon}
        tone={tone}
        title={accountId ? formatEmail(email) : t('card.link')}
        subtitle={text}
        onPress={() => navigation.navigate(accountId ? 'Account' : 'SignIn')}
      />
      {goalCandidates ? (
        <ListRow
          icon={Flag}
          title={t('goals.choose')}
          subtitle={t('goals.reminder')}
          onPress={() => navigation.navigate('GoalChoice')}
        />
      ) : null}
    </ListGroup>
  );
}
