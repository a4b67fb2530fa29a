import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { BackButton } from '../../components/Screen/BackButton';
import { Screen } from '../../components/Screen/Screen';

/** Replaces a screen whose route or step, named by `recordType`, was deleted on another phone. */
export function DeletedRecordScreen({ recordType }) {
  const { t } = useTranslation('routes');

  return (
    <Screen>
      <BackButton />
      <EmptyState title={t(`deleted.${recordType}`)} message={t('deleted.message')} />
    </Screen>
  );
}
