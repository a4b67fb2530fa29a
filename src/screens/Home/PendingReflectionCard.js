import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { isReflectionPending } from '../../domain/reflections';
import { selectDriveSessions } from '../../store/selectors';
import { InfoCard } from '../../components/InfoCard';

/** Offers the skipped reflection on the latest drive. */
export function PendingReflectionCard({ now }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const [latestSession] = useSelector(selectDriveSessions);

  if (!latestSession || !isReflectionPending(latestSession, now)) {
    return null;
  }
  return (
    <InfoCard
      icon={NotebookPen}
      label={t('pendingReflection.label')}
      onPress={() => navigation.navigate('Reflection', { driveSessionId: latestSession.id })}
    >
      <AppText variant="label">{t('pendingReflection.title')}</AppText>
    </InfoCard>
  );
}
