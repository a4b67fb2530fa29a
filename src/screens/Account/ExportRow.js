import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ListRow } from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { RowHint } from './RowHint';

/** `shareExport` creates the thunk that opens the share sheet, which may resolve {missingCount}. */
export function ExportRow({ title, subtitle, shareExport }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const [missingCount, setMissingCount] = useState(0);
  const exporting = useAsyncAction(async () => {
    const result = await dispatch(shareExport());
    setMissingCount(result?.missingCount ?? 0);
  });

  return (
    <>
      <ListRow
        icon={Share}
        title={title}
        subtitle={exporting.isPending ? t('export.preparing') : subtitle}
        aria-busy={exporting.isPending}
        onPress={exporting.run}
      />
      <RowHint
        error={exporting.error}
        message={missingCount > 0 ? t('export.incomplete', { count: missingCount }) : null}
      />
    </>
  );
}
