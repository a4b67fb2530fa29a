import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';

const ICONS = { back: ChevronLeft, close: X };

/** Leaves the current screen. `kind` is back or close. */
export function BackButton({ kind = 'back', ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={ICONS[kind]}
      label={t(`actions.${kind}`)}
      onPress={navigation.goBack}
      {...buttonProps}
    />
  );
}
