import { Column, Row } from '../../components/ui/Flex.js';
import { Text } from '../../components/ui/Text.js';
import { compareDecimals } from '../../domain/decimal.js';
import { formatWholeMoney } from '../../domain/format.js';
import { SpendingBar } from './SpendingBar.js';

const CHART_HEIGHT = 120;
const MAX_AXIS_LABELS = 12;

/** A bar for each of `rows`, with the highest one named. `formats` has `formatName` and `formatTick`. */
export function SpendingChart({ rows, formats, currency }) {
  const highestRow = rows.reduce((highest, row) =>
    compareDecimals(row.total, highest.total) >= 0 ? row : highest,
  );
  const caption = `Highest: ${formats.formatName(highestRow.period)}, ${formatWholeMoney(highestRow.total, currency)}`;
  const labelInterval = Math.ceil(rows.length / MAX_AXIS_LABELS);

  return (
    <Column accessible role="img" aria-label={`Spending chart. ${caption}`} gap={12}>
      <Row gap={6 / labelInterval} align="flex-end">
        {rows.map((row, index) => (
          <Column key={row.period} flex={1} gap={6} align="center">
            <SpendingBar
              row={row}
              rows={rows}
              maxHeight={CHART_HEIGHT}
              isHighlighted={row === highestRow}
            />
            <Text
              variant="caption"
              color="textMuted"
              align="center"
              allowFontScaling={false}
              style={{ width: 28, height: 16 }}
            >
              {index % labelInterval === 0 && formats.formatTick(row.period)}
            </Text>
          </Column>
        ))}
      </Row>
      <Text variant="secondary">{caption}</Text>
    </Column>
  );
}
