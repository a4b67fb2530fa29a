import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetContext } from './SheetContext';
import { SheetPanel } from './SheetPanel';

/**
 * Draws the open sheets above its children. They stay in the React tree, because
 * a native modal would sit above the motion lock.
 */
export function SheetHost({ children }) {
  const [sheetsById, setSheetsById] = useState({});
  const lastPressedRef = useRef(null);
  const host = useMemo(
    () => ({
      showSheet: (id, sheet) => setSheetsById(current => ({ ...current, [id]: sheet })),
      hideSheet: id =>
        setSheetsById(current =>
          Object.fromEntries(Object.entries(current).filter(([key]) => key !== id)),
        ),
      recordPress(viewRef) {
        lastPressedRef.current = viewRef;
      },
    }),
    [],
  );
  const sheets = Object.entries(sheetsById);

  return (
    <SheetContext value={host}>
      <View collapsable={false} aria-hidden={sheets.length > 0} style={styles.fill}>
        {children}
      </View>
      {sheets.map(([id, sheet], index) => (
        <SheetPanel
          key={id}
          isCovered={index < sheets.length - 1}
          lastPressedRef={lastPressedRef}
          {...sheet}
        />
      ))}
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
