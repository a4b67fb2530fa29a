import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Signpost from 'lucide-react-native/icons/signpost';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { joinFacts } from '../../i18n/unitFormats';
import { selectContacts, selectProfile } from '../../store/selectors';

const MAX_LISTED_SITUATIONS = 3;

export function ProfileRows() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { situations, goals } = useSelector(selectProfile);
  const contactCount = useSelector(selectContacts).length;
  const situationSummary =
    situations.length > MAX_LISTED_SITUATIONS
      ? t('profile.situationCount', { count: situations.length })
      : joinFacts(situations.map(situation => t(`common:situations.${situation}`)));

  return (
    <ListGroup>
      <ListRow
        icon={Signpost}
        title={t('profile.situations')}
        subtitle={situationSummary}
        onPress={() => navigation.navigate('EditSituations')}
      />
      <ListRow
        icon={Flag}
        title={t('profile.goals')}
        subtitle={t('profile.goalSummary', { count: goals.length, goal: goals[0] })}
        onPress={() => navigation.navigate('EditGoals')}
      />
      <ListRow
        icon={UsersRound}
        title={t('profile.contacts')}
        subtitle={t('profile.contactCount', { count: contactCount })}
        onPress={() => navigation.navigate('Contacts')}
      />
    </ListGroup>
  );
}
