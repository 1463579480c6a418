import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { SCREEN_PADDING } from '../../theme/tokens.js';
import { Column, Row } from '../ui/Flex.js';
import { IconButton } from '../ui/IconButton.js';
import { Text } from '../ui/Text.js';

const LEADING_BUTTONS = {
  back: { icon: faChevronLeft, label: 'Back' },
  close: { icon: faXmark, label: 'Close' },
};

const Band = styled.View`
  padding: ${({ $topInset }) => $topInset + 6}px ${SCREEN_PADDING}px 6px;
  background-color: ${({ theme }) => theme.colors.header};
`;

function LeadingButton({ kind }) {
  const navigation = useNavigation();
  return <IconButton {...LEADING_BUTTONS[kind]} onPress={() => navigation.goBack()} />;
}

/**
 * `leading` is "back" or "close". `titleControl` replaces the `title`, `actions` are IconButtons,
 * and `children` (a HeaderInput, a ChipRow) go under the title.
 */
export function Header({ leading, title, titleControl, actions, children }) {
  const insets = useSafeAreaInsets();

  return (
    <Band $topInset={insets.top}>
      <Row gap={10} style={{ minHeight: 48, marginLeft: leading ? -2 : 0, marginRight: -2 }}>
        {leading && <LeadingButton kind={leading} />}
        <Column flex={1}>
          {titleControl ?? (
            <Text variant="title" color="onHeader" role="heading" numberOfLines={2}>
              {title}
            </Text>
          )}
        </Column>
        <Row gap={4}>{actions}</Row>
      </Row>
      {children ? (
        <Column gap={10} style={{ paddingVertical: 8 }}>
          {children}
        </Column>
      ) : null}
    </Band>
  );
}
