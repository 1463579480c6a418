import Papa from 'papaparse';

/** A CSV file with the fields' headers and examples. Its byte-order mark makes Excel keep UTF-8. */
export function buildTemplateBytes(fields) {
  const csv = Papa.unparse({
    fields: fields.map((field) => field.header),
    data: fields[0].examples.map((_, rowIndex) => fields.map((field) => field.examples[rowIndex])),
  });
  return new TextEncoder().encode(`${Papa.BYTE_ORDER_MARK}${csv}\r\n`);
}
