import { styled } from 'styled-components/native';

import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { RADIUS } from '../../theme/tokens.js';
import { Column } from '../ui/Flex.js';
import { Text } from '../ui/Text.js';

function getBorderColor({ theme, $hasError, $isFocused }) {
  if ($hasError) return theme.colors.danger;
  return $isFocused ? theme.colors.link : theme.colors.border;
}

/** The outlined box of an input. */
export const FieldBox = styled.View`
  flex-direction: row;
  align-items: center;
  min-height: 48px;
  border-radius: ${RADIUS.field}px;
  border: 1px solid ${getBorderColor};
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** A control with its label above, and its error or hint below. */
export function Field({ label, error, hint, children }) {
  useAnnouncement(error && label ? `${label}: ${error}` : error);
  return (
    <Column gap={6}>
      {label ? <Text variant="secondaryStrong">{label}</Text> : null}
      {children}
      {error ? (
        <Text variant="secondary" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </Column>
  );
}
