import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';

/** Accompanies the content of "After an incident", and renders nothing for another situation. */
export function ProfessionalHelpBanner({ situation }) {
  const { t } = useTranslation('practice');

  return situation === 'afterIncident' ? (
    <Banner icon={HeartHandshake} message={t('professionalHelp')} />
  ) : null;
}
