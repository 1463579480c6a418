import { faClone } from '@fortawesome/free-solid-svg-icons/faClone';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';

import { ListRow } from '../../components/cards/ListRow.js';
import { GroupedList } from '../../components/layout/GroupedList.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { Text } from '../../components/ui/Text.js';
import { joinDetails } from '../../domain/format.js';

const STATUS_TILES = {
  new: { icon: faPlus, tone: 'success' },
  existing: { icon: faClone, tone: 'info' },
  skipped: { icon: faTriangleExclamation, tone: 'danger' },
};

function describeResult(row, { kind, target, isSkipped }) {
  if (row.status === 'skipped') return row.errors.join('\n');
  return isSkipped ? kind.existingReason : kind.describeRow(row.values, target);
}

/**
 * Lists preview rows under `header`. A group is `{ title, rows, isSkipped? }`: a skipped row shows
 * the reason, and any other its values.
 */
export function ImportRows({ kind, target, groups, header }) {
  const sections = groups
    .filter(({ rows }) => rows.length > 0)
    .map(({ rows, ...section }) => ({
      ...section,
      items: rows.map((row) => ({ id: row.rowNumber, row })),
    }));

  function renderRow({ row }, { isSkipped }) {
    return (
      <ListRow
        title={joinDetails(`Row ${row.rowNumber}`, kind.getRowName(row.values))}
        subtitle={describeResult(row, { kind, target, isSkipped })}
        leading={<IconTile {...STATUS_TILES[row.status]} />}
      >
        {row.warning && (
          <Text variant="secondary" color="warning">
            {row.warning}
          </Text>
        )}
      </ListRow>
    );
  }

  return <GroupedList header={header} sections={sections} renderRow={renderRow} />;
}
