import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { SCREEN_PADDING } from '../../theme/tokens.js';

const Bar = styled.View`
  gap: 8px;
  padding: 12px ${SCREEN_PADDING}px ${({ $bottomInset }) => $bottomInset + 12}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** Holds a screen's main action within thumb reach, above the home bar. */
export function Footer(viewProps) {
  return <Bar $bottomInset={useSafeAreaInsets().bottom} {...viewProps} />;
}
