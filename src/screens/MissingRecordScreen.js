import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen/Screen';

/** Replaces a screen whose record was deleted while it was open. `type` is step, driveSession or route. */
export function MissingRecordScreen({ type }) {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();

  return (
    <Screen
      isCentered
      footer={<Button label={t('common:actions.back')} onPress={navigation.goBack} />}
    >
      <EmptyState title={t(`missing.${type}.title`)} message={t(`missing.${type}.message`)} />
    </Screen>
  );
}
