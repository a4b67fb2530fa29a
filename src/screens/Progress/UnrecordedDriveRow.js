import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

export function UnrecordedDriveRow({ onPress }) {
  const { t } = useTranslation('practice');

  return (
    <ListGroup>
      <ListRow
        icon={CalendarCheck}
        title={t('step.alreadyDone.title')}
        subtitle={t('step.alreadyDone.subtitle')}
        onPress={onPress}
      />
    </ListGroup>
  );
}
