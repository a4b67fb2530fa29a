import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { shareLocalExport } from '../../store/dataExport';
import { ExportRow } from './ExportRow';
import { RouteSyncRow } from './RouteSyncRow';

export function DataRows() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();

  return (
    <ListGroup>
      <RouteSyncRow />
      <ExportRow
        title={t('export.local')}
        subtitle={t('export.localDetail')}
        shareExport={shareLocalExport}
      />
      <ListRow
        icon={ArchiveRestore}
        title={t('restoreFile.row')}
        onPress={() => navigation.navigate('RestoreFile')}
      />
    </ListGroup>
  );
}
