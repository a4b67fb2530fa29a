import { useContext, useId, useLayoutEffect } from 'react';
import { SheetContext } from './SheetContext';

/**
 * A dialog that slides up and is open while mounted. SheetHost renders `children`,
 * so they have no navigation context, and a text input's state belongs in a child:
 * state above Sheet reaches the input one render late, which moves the cursor.
 */
export function Sheet({ title, message, onClose, children }) {
  const id = useId();
  const { showSheet, hideSheet } = useContext(SheetContext);

  useLayoutEffect(() => {
    showSheet(id, { title, message, onClose, children });
  }, [showSheet, id, title, message, onClose, children]);
  useLayoutEffect(() => () => hideSheet(id), [hideSheet, id]);

  return null;
}
