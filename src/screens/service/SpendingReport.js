import { Card, RowGroup } from '../../components/cards/Card.js';
import { ScrollBody } from '../../components/layout/ScrollBody.js';
import { Column, Row } from '../../components/ui/Flex.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { Section } from '../../components/ui/Section.js';
import { Text } from '../../components/ui/Text.js';
import {
  formatCount,
  formatMoney,
  formatMonth,
  formatWholeMoney,
  joinDetails,
} from '../../domain/format.js';
import { SERVICE_TYPE_LABELS } from '../../domain/labels.js';
import { useGarage } from '../../hooks/useGarage.js';
import { CostRow } from './CostRow.js';
import { ServiceTypeTile } from './ServiceTypeTile.js';
import { SpendingChart } from './SpendingChart.js';

const PERIOD_FORMATS = {
  month: { formatName: formatMonth, formatTick: (month) => formatMonth(month)[0] },
  year: { formatName: (year) => year, formatTick: (year) => `’${year.slice(2)}` },
};

function TypeRow({ row, overallTotal, currency }) {
  const label = SERVICE_TYPE_LABELS[row.type];
  return (
    <Row gap={12} style={{ paddingHorizontal: 16, paddingVertical: 12 }}>
      <ServiceTypeTile type={row.type} />
      <Column flex={1} gap={8}>
        <Row justify="space-between" shouldWrap style={{ columnGap: 12 }}>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="secondaryStrong">{formatMoney(row.total, currency)}</Text>
        </Row>
        <ProgressBar
          label={`${label}, share of spending`}
          fraction={Number(row.total) / Number(overallTotal)}
          color="link"
        />
      </Column>
    </Row>
  );
}

/** Shows the result of summarizeSpending. `periodUnit` is 'month' or 'year'. */
export function SpendingReport({ title, spending, periodUnit }) {
  const { currency } = useGarage().garage;
  const { total, partsTotal, laborTotal, entryCount, byPeriod, byType } = spending;
  const formats = PERIOD_FORMATS[periodUnit];
  const listedPeriods = byPeriod.filter((row) => row.entryCount > 0).reverse();

  return (
    <ScrollBody>
      <Card>
        <Column>
          <Text variant="label" role="heading">
            {title}
          </Text>
          <Text variant="hero">{formatMoney(total, currency)}</Text>
          <Text variant="secondary">
            {joinDetails(
              `${formatWholeMoney(partsTotal, currency)} parts`,
              `${formatWholeMoney(laborTotal, currency)} labor`,
              formatCount(entryCount, 'entry', 'entries'),
            )}
          </Text>
        </Column>
        <SpendingChart rows={byPeriod} formats={formats} currency={currency} />
      </Card>
      <Section title="By type">
        <RowGroup>
          {byType.map((row) => (
            <TypeRow key={row.type} row={row} overallTotal={total} currency={currency} />
          ))}
        </RowGroup>
      </Section>
      <Section title={`By ${periodUnit}`}>
        <RowGroup>
          {listedPeriods.map((row) => (
            <CostRow
              key={row.period}
              title={formats.formatName(row.period)}
              subtitle={formatCount(row.entryCount, 'entry', 'entries')}
              cost={row.total}
            />
          ))}
        </RowGroup>
      </Section>
    </ScrollBody>
  );
}
