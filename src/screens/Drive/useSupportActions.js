import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Phone from 'lucide-react-native/icons/phone';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';

/** Returns the ways to get support while parked, each as `{icon, label, description, onPress}`. */
export function useSupportActions() {
  const { t } = useTranslation('drive');
  const navigation = useNavigation();

  function createAction(key, icon, screenName, params) {
    return {
      icon,
      label: t(`support.${key}.label`),
      description: t(`support.${key}.description`),
      onPress: () => navigation.navigate(screenName, params),
    };
  }

  return {
    reset: createAction('reset', Wind, 'Exercise', { kind: 'reset30' }),
    contacts: createAction('contacts', Phone, 'Contacts'),
    panicHelp: createAction('panicHelp', LifeBuoy, 'PanicHelp'),
  };
}
