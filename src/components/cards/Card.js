import { Children, Fragment } from 'react';
import { styled } from 'styled-components/native';

import { RADIUS } from '../../theme/tokens.js';

const Surface = styled.View`
  overflow: hidden;
  border-radius: ${RADIUS.card}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.border};
`;

/** A padded surface for free content. */
export const Card = styled(Surface)`
  gap: 12px;
  padding: 14px 16px;
`;

/** A surface for a few rows, with a line between each two. Long lists use GroupedList. */
export function RowGroup({ children }) {
  return (
    <Surface>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Surface>
  );
}
