import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ListRow } from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { RowHint } from './RowHint';

/** `shareExport` creates the thunk that opens the share sheet. */
export function ExportRow({ title, subtitle, shareExport }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const exporting = useAsyncAction(() => dispatch(shareExport()));

  return (
    <>
      <ListRow
        icon={Share}
        title={title}
        subtitle={exporting.isPending ? t('export.preparing') : subtitle}
        aria-busy={exporting.isPending}
        onPress={exporting.run}
      />
      <RowHint error={exporting.error} />
    </>
  );
}
