import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { styled } from 'styled-components/native';

import { useBottomInset } from '../../hooks/useBottomInset.js';
import { ToastContext } from '../../hooks/useToast.js';
import { FLOATING_SHADOW, RADIUS, SCREEN_PADDING } from '../../theme/tokens.js';
import { Row } from '../ui/Flex.js';
import { IconTile } from '../ui/IconTile.js';
import { TONE_ICONS } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';
import { TextButton } from '../ui/TextButton.js';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
const TAB_BAR_CLEARANCE = 78;

const Frame = styled.View`
  position: absolute;
  left: ${SCREEN_PADDING}px;
  right: ${SCREEN_PADDING}px;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  padding: 4px 16px 4px 12px;
  border-radius: ${RADIUS.button}px;
  background-color: ${({ theme }) => theme.colors.headerRaised};
`;

function Toast({ toast, onDismiss }) {
  const { message, tone = 'success', actionLabel, onAction } = toast;
  const bottom = useBottomInset() + TAB_BAR_CLEARANCE;

  function runAction() {
    onDismiss();
    onAction();
  }

  return (
    <Frame pointerEvents="box-none" style={{ bottom, boxShadow: FLOATING_SHADOW }}>
      <Row accessible role="status" flex={1} gap={10} pointerEvents="none">
        <IconTile icon={TONE_ICONS[tone]} tone={tone} size={28} />
        <Text variant="secondaryStrong" color="onHeader" style={{ paddingVertical: 8 }}>
          {message}
        </Text>
      </Row>
      {actionLabel && <TextButton label={actionLabel} color="accent" onPress={runAction} />}
    </Frame>
  );
}

/** Shows one floating result message at a time. Touches pass through it, except on its action. */
export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsAttention = toast.actionLabel || (toast.tone ?? 'success') !== 'success';
    const duration = needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}
