import { useContext, useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { SheetContext } from './Sheet/SheetContext';

/** The base of every control: a Pressable with a role and pressed and disabled states. */
export function Touchable({ role = 'button', isDisabled = false, onPress, style, ...props }) {
  const sheetHost = useContext(SheetContext);
  const viewRef = useRef(null);

  function handlePress() {
    sheetHost?.recordPress(viewRef);
    onPress();
  }

  return (
    <Pressable
      ref={viewRef}
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.45 },
});
