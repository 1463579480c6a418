import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useMemo, useState } from 'react';

import { RowGroup } from '../../components/cards/Card.js';
import { ListRow } from '../../components/cards/ListRow.js';
import { SwitchRow } from '../../components/forms/SwitchField.js';
import { Icon } from '../../components/ui/Icon.js';
import { Notice } from '../../components/ui/Notice.js';
import { Section } from '../../components/ui/Section.js';
import { Text } from '../../components/ui/Text.js';
import { TextButton } from '../../components/ui/TextButton.js';
import { Touchable } from '../../components/ui/Touchable.js';
import { formatCount } from '../../domain/format.js';
import {
  listColumns,
  listMissingFields,
  listUncertainFields,
} from '../../domain/import/mapping.js';
import { quoteCell } from '../../domain/import/textCells.js';
import { useSheets } from '../../hooks/useSheets.js';

const NO_COLUMN = { value: null, label: 'No column' };
const ROW_LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 10,
  minHeight: 56,
  paddingHorizontal: 16,
  paddingVertical: 8,
};

function MappingRow({ field, columns, columnIndex, onChange }) {
  const { chooseOption } = useSheets();
  const column = columns.find(({ index }) => index === columnIndex);
  const [emptyText, emptyColor] = field.isRequired
    ? ['Choose a column', 'danger']
    : [NO_COLUMN.label, 'textMuted'];
  const text = column?.name ?? emptyText;

  async function chooseColumn() {
    const options = columns.map(({ index, name, sample }) => ({
      value: index,
      label: name,
      description: sample ? quoteCell(sample) : 'Empty',
    }));
    const chosenIndex = await chooseOption({
      title: `Column for ${field.label}`,
      options: field.isRequired ? options : [...options, NO_COLUMN],
      selectedValue: columnIndex,
    });
    if (chosenIndex !== undefined) onChange(chosenIndex);
  }

  return (
    <Touchable label={`${field.label}: ${text}`} onPress={chooseColumn} style={ROW_LAYOUT}>
      <Text color="textMuted">{field.label}</Text>
      <Text
        variant={column ? 'bodyStrong' : 'body'}
        color={column ? 'text' : emptyColor}
        align="right"
        numberOfLines={2}
        style={{ flex: 1 }}
      >
        {text}
      </Text>
      <Icon icon={faChevronDown} size={13} color="textMuted" />
    </Touchable>
  );
}

/** Which column fills each field. Until expanded it lists only the fields worth checking. */
export function ColumnMapping({ fields, draft }) {
  const { table, proposedMapping, choices, changeChoices } = draft;
  const [uncertainFields] = useState(() =>
    listUncertainFields(fields, proposedMapping, table.header.cells),
  );
  const isHeaderUncertain = listMissingFields(fields, proposedMapping).length > 0;
  const [isExpanded, setIsExpanded] = useState(isHeaderUncertain);
  const columns = useMemo(() => listColumns(table), [table]);
  const unusedColumns = columns.filter(
    ({ index }) => !Object.values(choices.mapping).includes(index),
  );
  const visibleFields = isExpanded ? fields : uncertainFields;

  return (
    <Section
      title="Columns"
      trailing={
        <TextButton
          label={isExpanded ? 'Fewer' : `All ${fields.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      }
    >
      <RowGroup>
        {isHeaderUncertain && (
          <SwitchRow
            label="First row has column names"
            isOn={choices.hasHeader}
            onChange={(hasHeader) => changeChoices({ hasHeader })}
          />
        )}
        {visibleFields.length === 0 && (
          <ListRow
            title={`${formatCount(columns.length - unusedColumns.length, 'column')} matched`}
            leading={<Icon icon={faCircleCheck} size={20} color="success" />}
          />
        )}
        {visibleFields.map((field) => (
          <MappingRow
            key={field.key}
            field={field}
            columns={columns}
            columnIndex={choices.mapping[field.key]}
            onChange={(columnIndex) =>
              changeChoices({ mapping: { ...choices.mapping, [field.key]: columnIndex } })
            }
          />
        ))}
      </RowGroup>
      {unusedColumns.length > 0 && (
        <Notice
          tone="neutral"
          message={`Not imported: ${unusedColumns.map(({ name }) => name).join(', ')}`}
        />
      )}
    </Section>
  );
}
