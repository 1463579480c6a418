import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { RADIUS, SCREEN_PADDING } from '../../theme/tokens.js';

const ANIMATION = { duration: 200 };

/** True inside a sheet, where a text input must be the bottom sheet's own. */
export const IsInSheetContext = createContext(false);

const Panel = styled.View`
  border-top-left-radius: ${RADIUS.sheet}px;
  border-top-right-radius: ${RADIUS.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Grip = styled.View`
  align-self: center;
  width: 40px;
  height: 4px;
  margin: 10px 0 12px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.border};
`;

// The library's own background and handle announce themselves as sliders.
function Background({ style }) {
  return <Panel pointerEvents="none" style={style} />;
}

function Handle() {
  return <Grip />;
}

function Backdrop(backdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
      accessibilityHint="Closes the sheet"
    />
  );
}

/** Slides `Content` in, and calls `onClosed` with its result once it has slid out. */
export function SheetFrame({ Content, contentProps, isCovered, onClosed }) {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const resultRef = useRef(undefined);
  const [isClosing, setIsClosing] = useState(false);

  function closeSheet(result) {
    resultRef.current = result;
    setIsClosing(true);
    sheetRef.current?.forceClose();
    Keyboard.dismiss();
  }

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current.close();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View
      role="dialog"
      aria-label={contentProps.title ?? 'Options'}
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      onAccessibilityEscape={() => closeSheet()}
      pointerEvents={isClosing ? 'box-only' : 'auto'}
      style={[StyleSheet.absoluteFill, { overflow: 'hidden' }]}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={insets.top + 24}
        onClose={() => onClosed(resultRef.current)}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: insets.bottom + 16 }}>
            <IsInSheetContext value>
              <Content {...contentProps} onClose={closeSheet} />
            </IsInSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
