import BookUser from 'lucide-react-native/icons/book-user';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet/Sheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../services/ServicesContext';
import { usePermissionAction } from '../../hooks/usePermissionAction';

/** Opens the phone's contact picker, and calls `onPick` with `{name, number}`. */
export function PickContactButton({ onPick }) {
  const { t } = useTranslation('contacts');
  const { contacts } = useServices();
  // pickContact has already shown the system prompt if the system still allows one.
  const { changePermission } = usePermissionAction({ status: 'blocked' });
  const [result, setResult] = useState(null);
  const picking = useAsyncAction(pickContact);
  const phoneCount = result?.phones?.length;

  async function pickContact() {
    const nextResult = await contacts.pickContact();
    setResult(nextResult);
    if (nextResult.status === 'picked' && nextResult.phones.length <= 1) {
      onPick({ name: nextResult.name, number: nextResult.phones[0]?.number ?? '' });
    }
  }

  function handleNumberChoice(number) {
    onPick({ name: result.name, number });
    setResult(null);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={BookUser}
          title={t('picker.open')}
          subtitle={t('picker.detail')}
          onPress={picking.run}
        />
      </ListGroup>
      {picking.error ? <Hint message={t('picker.failed')} /> : null}
      {phoneCount === 0 ? <Hint message={t('picker.noNumber')} /> : null}
      {result?.status === 'denied' ? (
        <Banner
          isAnnounced
          tone="notice"
          message={t('picker.denied')}
          actionLabel={t('picker.openSettings')}
          onAction={changePermission}
        />
      ) : null}
      {phoneCount > 1 ? (
        <NumberSheet
          contact={result}
          onChoose={handleNumberChoice}
          onClose={() => setResult(null)}
        />
      ) : null}
    </>
  );
}

function NumberSheet({ contact, onChoose, onClose }) {
  const { t } = useTranslation('contacts');

  return (
    <Sheet title={t('picker.chooseNumber')} message={contact.name} onClose={onClose}>
      <ListGroup>
        {contact.phones.map(({ label, number }, index) => (
          <ListRow
            key={index}
            icon={Phone}
            title={number}
            subtitle={label}
            onPress={() => onChoose(number)}
          />
        ))}
      </ListGroup>
      <Button variant="secondary" label={t('common:actions.cancel')} onPress={onClose} />
    </Sheet>
  );
}
