import { styled } from 'styled-components/native';

import { Column } from '../ui/Flex.js';

const Background = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

export function Screen({ header, footer, children }) {
  return (
    <Background>
      {header}
      <Column flex={1} style={{ overflow: 'hidden' }}>
        {children}
      </Column>
      {footer}
    </Background>
  );
}
