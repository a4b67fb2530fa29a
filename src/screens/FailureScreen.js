import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen/Screen';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useServices } from '../services/ServicesContext';

/** Replaces the app when it cannot run. `cause` is database or render. It needs no store or navigator. */
export function FailureScreen({ cause, onRetry }) {
  const { t } = useTranslation();
  const { feedbackEmail } = useServices().config;
  const title = t(`failure.${cause}.title`);
  useAnnouncement(title);

  return (
    <Screen
      isCentered
      footer={
        <>
          <AppText selectable variant="caption" color="textSecondary" align="center">
            {t('failure.contact', { email: feedbackEmail })}
          </AppText>
          <Button label={t('actions.retry')} onPress={onRetry} />
        </>
      }
    >
      <EmptyState title={title} message={t(`failure.${cause}.message`)} />
    </Screen>
  );
}

export function RenderFailureScreen({ resetErrorBoundary }) {
  return <FailureScreen cause="render" onRetry={resetErrorBoundary} />;
}
