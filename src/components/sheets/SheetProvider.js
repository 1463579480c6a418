import { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { SheetContext } from '../../hooks/useSheets.js';
import { Column } from '../ui/Flex.js';
import { ChoiceSheet } from './ChoiceSheet.js';
import { ConfirmSheet } from './ConfirmSheet.js';
import { SheetFrame } from './SheetFrame.js';

/** Holds the stack of open sheets above the navigator. See useSheets. */
export function SheetProvider({ children }) {
  const [sheets, setSheets] = useState([]);
  const nextKeyRef = useRef(0);

  const actions = useMemo(() => {
    function openSheet(Content, contentProps = {}) {
      Keyboard.dismiss();
      const key = nextKeyRef.current++;
      return new Promise((resolve) => {
        setSheets((openSheets) => [...openSheets, { key, Content, contentProps, resolve }]);
      });
    }
    return {
      openSheet,
      dismissSheets: () => setSheets([]),
      confirmAction: (contentProps) => openSheet(ConfirmSheet, contentProps),
      chooseOption: (contentProps) => openSheet(ChoiceSheet, contentProps),
    };
  }, []);

  function removeSheet(closedSheet, result) {
    setSheets((openSheets) => openSheets.filter((sheet) => sheet !== closedSheet));
    closedSheet.resolve(result);
  }

  return (
    <SheetContext value={actions}>
      <Column flex={1} collapsable={false} aria-hidden={sheets.length > 0}>
        {children}
      </Column>
      {sheets.map((sheet, index) => (
        <SheetFrame
          key={sheet.key}
          Content={sheet.Content}
          contentProps={sheet.contentProps}
          isCovered={index < sheets.length - 1}
          onClosed={(result) => removeSheet(sheet, result)}
        />
      ))}
    </SheetContext>
  );
}
