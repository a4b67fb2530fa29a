import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { GroupLabel } from '../../components/GroupLabel';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

export function BackupScope() {
  const { t } = useTranslation('account');

  return (
    <>
      <GroupLabel title={t('scope.title')} />
      <ListGroup>
        <ListRow
          accessible
          icon={CloudCheck}
          tone="success"
          title={t('scope.cloud')}
          subtitle={t('scope.cloudDetail')}
        />
        <ListRow
          accessible
          icon={Smartphone}
          title={t('scope.phone')}
          subtitle={t('scope.phoneDetail')}
        />
      </ListGroup>
    </>
  );
}
