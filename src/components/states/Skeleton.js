import { styled } from 'styled-components/native';

import { RADIUS, SCREEN_PADDING } from '../../theme/tokens.js';
import { RowGroup } from '../cards/Card.js';
import { Column, Row } from '../ui/Flex.js';

const Block = styled.View`
  width: ${({ $width = '100%' }) => $width};
  height: ${({ $height }) => $height}px;
  border-radius: ${({ $radius = 6 }) => $radius}px;
  background-color: ${({ theme }) => theme.colors.border};
`;

const TITLE_WIDTHS = ['70%', '50%', '62%', '44%', '66%', '56%'];

function SkeletonFrame({ children }) {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap={12} padding={SCREEN_PADDING}>
      {children}
    </Column>
  );
}

export function ListSkeleton() {
  return (
    <SkeletonFrame>
      <Block $width="30%" $height={12} />
      <RowGroup>
        {TITLE_WIDTHS.map((titleWidth) => (
          <Row key={titleWidth} gap={12} padding={16}>
            <Block $width="40px" $height={40} $radius={RADIUS.field} />
            <Column flex={1} gap={8}>
              <Block $width={titleWidth} $height={14} />
              <Block $width="36%" $height={12} />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </SkeletonFrame>
  );
}

export function CardSkeleton() {
  return (
    <SkeletonFrame>
      <Block $height={68} $radius={RADIUS.card} />
      <Block $height={234} $radius={RADIUS.sheet} />
      <Block $height={234} $radius={RADIUS.sheet} />
    </SkeletonFrame>
  );
}
