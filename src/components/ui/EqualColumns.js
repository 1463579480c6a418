import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from './Flex.js';

/** Children side by side in equal widths. They stack where one would be under `minWidth`. */
export function EqualColumns({ minWidth = 130, gap = 12, children }) {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale };

  return (
    <Row gap={gap} align="stretch" shouldWrap>
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </Row>
  );
}
