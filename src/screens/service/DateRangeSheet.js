import { DateField } from '../../components/forms/DateField.js';
import { FormSheet } from '../../components/forms/FormSheet.js';
import { Chip } from '../../components/ui/Chip.js';
import { EqualColumns } from '../../components/ui/EqualColumns.js';
import { Row } from '../../components/ui/Flex.js';
import { getToday } from '../../domain/format.js';
import { dateRangeSchema, listDateRangePresets } from '../../domain/service/dateRanges.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';

/** Closes with `{ fromDate, toDate }`. */
export function DateRangeSheet({ title, range, onClose }) {
  const form = useValidatedForm({ schema: dateRangeSchema, defaultValues: range });

  return (
    <FormSheet title={title} form={form} saveLabel="Show entries" onSave={onClose}>
      <Row shouldWrap style={{ columnGap: 8 }}>
        {listDateRangePresets(getToday()).map(({ label, fromDate, toDate }) => (
          <Chip
            key={label}
            label={label}
            variant="surface"
            isSelected={fromDate === range.fromDate && toDate === range.toDate}
            onPress={() => onClose({ fromDate, toDate })}
          />
        ))}
      </Row>
      <EqualColumns minWidth={160}>
        <DateField name="fromDate" label="From" placeholder="Any" isOptional />
        <DateField name="toDate" label="To" placeholder="Any" isOptional />
      </EqualColumns>
    </FormSheet>
  );
}
