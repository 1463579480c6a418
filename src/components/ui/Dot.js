import { styled } from 'styled-components/native';

/** Marks something unseen on the header. The control that holds it says so in its label. */
export const Dot = styled.View`
  width: 12px;
  height: 12px;
  border-radius: 6px;
  border: 2px solid ${({ theme }) => theme.colors.header};
  background-color: ${({ theme }) => theme.colors.accent};
`;
