import { Card } from '../cards/Card.js';
import { EqualColumns } from '../ui/EqualColumns.js';
import { IconTile } from '../ui/IconTile.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { SheetBody } from './SheetBody.js';

const TILE = {
  flexGrow: 1,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 8,
  paddingLeft: 10,
  paddingRight: 4,
};

/** Shows `actions` ({ label, icon, tone? }) as large tiles, and closes with the chosen one. */
export function ActionGridSheet({ title, actions, onClose }) {
  return (
    <SheetBody title={title}>
      <EqualColumns gap={8}>
        {actions.map((action) => (
          <Touchable
            key={action.label}
            label={action.label}
            onPress={() => onClose(action)}
            style={{ flexGrow: 1 }}
          >
            <Card style={TILE}>
              <IconTile icon={action.icon} tone={action.tone} size={36} />
              <Text variant="secondaryStrong">{action.label}</Text>
            </Card>
          </Touchable>
        ))}
      </EqualColumns>
    </SheetBody>
  );
}
