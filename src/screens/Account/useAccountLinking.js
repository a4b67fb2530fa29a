import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { linkAccount } from '../../store/account';

/** Returns a function that links the account and replaces the sign-in screens with its first sync. */
export function useAccountLinking() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return async (signIn, options) => {
    await dispatch(linkAccount(signIn, options));
    const [rootRoute] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [rootRoute, { name: 'FirstSync' }] });
  };
}
