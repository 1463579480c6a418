import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useMemo, useState } from 'react';

import { formatInteger, formatQuantity, joinDetails } from '../../domain/format.js';
import { buildPartIndex, searchPartIndex } from '../../domain/inventory/partIndex.js';
import { useRecords } from '../../hooks/useRecords.js';
import { ActionRow } from '../cards/ActionRow.js';
import { RowGroup } from '../cards/Card.js';
import { Input } from '../forms/Input.js';
import { Text } from '../ui/Text.js';
import { SheetBody } from './SheetBody.js';

const MAX_VISIBLE_PARTS = 20;

function getFootnote({ partCount, matchCount, canUseName }) {
  if (partCount === 0 && canUseName) return 'The inventory is empty. Type the name of the part.';
  if (partCount === 0) return 'The inventory is empty. Add parts on the Parts tab first.';
  if (matchCount === 0) return 'No part in the inventory matches.';
  if (matchCount <= MAX_VISIBLE_PARTS) return null;
  return `Search to find the other ${formatInteger(matchCount - MAX_VISIBLE_PARTS)}.`;
}

/** Closes with `{ part }` from the inventory or, with `canUseName`, with the typed `{ name }`. */
export function PartPickerSheet({ title = 'Choose a part', canUseName = false, onClose }) {
  const [query, setQuery] = useState('');
  const parts = useRecords('parts');
  const partIndex = useMemo(() => buildPartIndex(parts), [parts]);
  const matches = searchPartIndex(partIndex, query);
  const name = canUseName ? query.trim() : '';
  const footnote = getFootnote({ partCount: parts.length, matchCount: matches.length, canUseName });

  return (
    <SheetBody title={title}>
      <Input
        label="Search parts"
        placeholder="Name or part number"
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
      />
      {(matches.length > 0 || name !== '') && (
        <RowGroup>
          {matches.slice(0, MAX_VISIBLE_PARTS).map(({ part }) => (
            <ActionRow
              key={part.id}
              label={part.name}
              description={joinDetails(
                `${formatQuantity(part.qtyOnHand)} on hand`,
                part.partNumber,
                part.location,
              )}
              onPress={() => onClose({ part })}
            />
          ))}
          {name !== '' && (
            <ActionRow
              label={`Use “${name}”`}
              description="Not from the inventory"
              icon={faPlus}
              onPress={() => onClose({ name })}
            />
          )}
        </RowGroup>
      )}
      {footnote && (
        <Text variant="secondary" align="center">
          {footnote}
        </Text>
      )}
    </SheetBody>
  );
}
