import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { DiscardSheet } from './DiscardSheet';

/**
 * Asks before a screen with unsaved changes is left. Render `discardSheet`, and
 * call `allowLeaving` before navigating away after a save.
 */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const isAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  // A screen that stays in the stack after a save can be edited again.
  useEffect(() => {
    isAllowedRef.current = false;
  }, [isDirty]);

  usePreventRemove(isDirty, ({ data }) => {
    if (isAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    allowLeaving() {
      isAllowedRef.current = true;
    },
    discardSheet: blockedAction ? (
      <DiscardSheet
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    ) : null,
  };
}
