import { createContext } from 'react';

export const SheetContext = createContext(null);
