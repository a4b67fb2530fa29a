import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AccentedText } from '../components/AccentedText';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { ListScreen } from '../components/Screen/ListScreen';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { selectContacts } from '../store/selectors';
import { ContactCard } from './Contacts/ContactCard';

export function ContactsScreen({ navigation }) {
  const { t } = useTranslation('contacts');
  const contacts = useSelector(selectContacts);

  function handleAdd() {
    navigation.navigate('ContactEditor');
  }

  return (
    <ListScreen
      header={
        <ScreenHeader
          title={<AccentedText i18nKey="contacts:title" />}
          actions={
            contacts.length > 0 ? (
              <IconButton variant="strong" icon={Plus} label={t('add')} onPress={handleAdd} />
            ) : null
          }
        />
      }
      data={contacts}
      renderItem={({ item }) => <ContactCard contact={item} />}
      ListEmptyComponent={
        <EmptyState title={t('empty.title')} message={t('empty.message')}>
          <Button icon={Plus} label={t('add')} onPress={handleAdd} />
        </EmptyState>
      }
      footer={
        <AppText variant="caption" color="textSecondary" align="center">
          {t('footnote')}
        </AppText>
      }
    />
  );
}
