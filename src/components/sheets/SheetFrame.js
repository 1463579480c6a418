import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { RADIUS, SCREEN_PADDING } from '../../theme/tokens.js';
import { Touchable } from '../ui/Touchable.js';

const ANIMATION = { duration: 200 };
const CLOSE_TIMEOUT_MS = 2 * ANIMATION.duration;
const CLOSED_INDEX = -1;
const SCRIM = { backgroundColor: 'rgba(0, 0, 0, 0.5)', pointerEvents: 'none' };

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

// The library's own backdrop has no accessibility action, so a screen reader activates it with a
// touch at its center, which presses whatever a tall sheet shows there.
function Scrim({ animatedIndex, style }) {
  const fade = useAnimatedStyle(() => ({ opacity: animatedIndex.get() - CLOSED_INDEX }));
  return <Animated.View style={[style, SCRIM, fade]} />;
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

  function dismissSheet() {
    if (!isClosing) closeSheet(undefined);
  }

  const handleBackPress = useEffectEvent(dismissSheet);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // The library never calls `onClose` when the keyboard hides or the content resizes during the
  // closing animation. The invisible frame would then block every touch.
  const reportClosed = () => onClosed(resultRef.current);
  const handleCloseTimeout = useEffectEvent(reportClosed);
  useEffect(() => {
    if (!isClosing) return undefined;
    const timer = setTimeout(() => handleCloseTimeout(), CLOSE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return (
    <View
      role="dialog"
      aria-label={contentProps.title ?? 'Options'}
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      onAccessibilityEscape={dismissSheet}
      pointerEvents={isClosing ? 'box-only' : 'auto'}
      style={[StyleSheet.absoluteFill, { overflow: 'hidden' }]}
    >
      <Touchable
        label="Dismiss"
        accessibilityHint="Closes the sheet"
        onPress={dismissSheet}
        onAccessibilityTap={dismissSheet}
        style={StyleSheet.absoluteFill}
      />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION}
        backdropComponent={Scrim}
        backgroundComponent={Background}
        handleComponent={Handle}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={insets.top + 24}
        onAnimate={(_fromIndex, toIndex) => toIndex === CLOSED_INDEX && setIsClosing(true)}
        onClose={reportClosed}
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
