import { formatInteger } from '../../domain/format.js';
import { EqualColumns } from '../ui/EqualColumns.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { Card } from './Card.js';

const LAYOUT = {
  flexGrow: 1,
  gap: 0,
  paddingTop: 9,
  paddingBottom: 9,
  paddingLeft: 12,
  paddingRight: 4,
};

/** A count and its name. `color` applies only to a count above zero. */
export function StatTile({ count, label, singularLabel = label, color = 'text', onPress }) {
  const accessibilityLabel = `${label}: ${formatInteger(count)}`;
  const content = (
    <>
      <Text variant="figure" color={count > 0 ? color : 'text'}>
        {formatInteger(count)}
      </Text>
      <Text variant="secondary">{count === 1 ? singularLabel : label}</Text>
    </>
  );

  if (!onPress) {
    return (
      <Card accessible role="group" aria-label={accessibilityLabel} style={LAYOUT}>
        {content}
      </Card>
    );
  }
  return (
    <Touchable label={accessibilityLabel} onPress={onPress} style={{ flexGrow: 1 }}>
      <Card style={LAYOUT}>{content}</Card>
    </Touchable>
  );
}

export function StatRow({ children }) {
  return (
    <EqualColumns minWidth={84} gap={8}>
      {children}
    </EqualColumns>
  );
}
