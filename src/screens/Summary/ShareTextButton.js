import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../services/ServicesContext';

export function ShareTextButton({ label, text }) {
  const { t } = useTranslation('progress');
  const { sharing } = useServices();
  const action = useAsyncAction(() => sharing.shareText(text));

  return (
    <>
      {action.error ? <Hint message={t('shareFailed')} /> : null}
      <Button icon={Share} label={label} isLoading={action.isPending} onPress={action.run} />
    </>
  );
}
