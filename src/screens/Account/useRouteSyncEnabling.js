import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { enableRouteSync } from '../../store/routeSync';

const SCREEN_BY_RESULT = { needsNewKey: 'RecoveryKey', needsRecoveryKey: 'RecoveryKeyEntry' };

/** Switches route sync on with the keychain's key, or opens the screen that obtains one. */
export function useRouteSyncEnabling() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return useAsyncAction(async () => {
    const result = await dispatch(enableRouteSync());
    if (result !== 'enabled' && navigation.isFocused()) {
      navigation.navigate(SCREEN_BY_RESULT[result]);
    }
  });
}
