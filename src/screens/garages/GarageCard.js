import { faWarehouse } from '@fortawesome/free-solid-svg-icons/faWarehouse';
import { styled } from 'styled-components/native';

import { BadgeRow } from '../../components/ui/Badge.js';
import { Column, Row } from '../../components/ui/Flex.js';
import { Icon } from '../../components/ui/Icon.js';
import { Stripes } from '../../components/ui/Stripes.js';
import { Text } from '../../components/ui/Text.js';
import { RADIUS } from '../../theme/tokens.js';

const Frame = styled.View`
  overflow: hidden;
  gap: 20px;
  padding: 16px 18px;
  border-radius: ${RADIUS.sheet}px;
  background-color: ${({ theme }) => theme.colors.headerRaised};
`;

export function GarageCard({ name, details, badges }) {
  return (
    <Frame>
      <Stripes />
      <Column>
        <Text variant="hero" color="onHeader" numberOfLines={4}>
          {name}
        </Text>
        <Text variant="secondary" color="onHeaderMuted">
          {details}
        </Text>
      </Column>
      <Row justify="space-between">
        <BadgeRow>{badges}</BadgeRow>
        <Icon icon={faWarehouse} size={28} color="accent" />
      </Row>
    </Frame>
  );
}
