import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAttachRoute } from './useAttachRoute';

export function AttachButton({ route, step, onAttached }) {
  const { t } = useTranslation('routes');
  const { requestAttach, moveSheet } = useAttachRoute(onAttached);

  return (
    <>
      <Button label={t('step.use')} onPress={() => requestAttach({ route, step })} />
      {moveSheet}
    </>
  );
}
