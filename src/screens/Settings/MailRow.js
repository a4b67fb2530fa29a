import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { LinkRow } from './LinkRow';

/** Opens the mail composer with the feedback address and `subject`. */
export function MailRow({ title, subject }) {
  const { t } = useTranslation('settings');
  const { feedbackEmail } = useServices().config;

  return (
    <LinkRow
      icon={Mail}
      title={title}
      url={`mailto:${feedbackEmail}?subject=${encodeURIComponent(subject)}`}
      failureMessage={t('about.mailFailed', { email: feedbackEmail })}
    />
  );
}
