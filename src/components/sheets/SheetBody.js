import { Column } from '../ui/Flex.js';
import { Text } from '../ui/Text.js';

/** The root of a sheet's content: its title, an optional message, then `children`. */
export function SheetBody({ title, message, children }) {
  return (
    <Column gap={12}>
      <Column gap={2} style={{ paddingHorizontal: 4 }}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {message ? <Text color="textMuted">{message}</Text> : null}
      </Column>
      {children}
    </Column>
  );
}
