import { useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

// FlatList learns a row's new height only after the row has been laid out.
const LAYOUT_DELAY_MS = 120;

/** Returns FlatList props that centre the row at index, whose actions could be below the fold. */
export function useScrollToRow(index) {
  const listRef = useRef(null);
  const animated = !useReducedMotion();

  useEffect(() => {
    if (index !== -1) {
      const scrollToRow = () =>
        listRef.current.scrollToIndex({ index, animated, viewPosition: 0.5 });
      const timeoutId = setTimeout(scrollToRow, LAYOUT_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [index, animated]);

  return {
    ref: listRef,
    onScrollToIndexFailed: ({ averageItemLength }) =>
      listRef.current.scrollToOffset({ offset: averageItemLength * index, animated }),
  };
}
