import { createContext, useContext } from 'react';

export const SheetContext = createContext(null);

/**
 * Returns `openSheet(Content, props)`, `confirmAction(props)` and `chooseOption(props)`. Each
 * resolves after its sheet has closed, with the value that the content passed to its `onClose`
 * prop, or with undefined when the user dismissed it. `dismissSheets()` removes every open sheet
 * without resolving, which abandons the flow that waits for it.
 */
export function useSheets() {
  return useContext(SheetContext);
}
