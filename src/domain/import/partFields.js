import { readDecimalCell, readStockCell } from './numberCells.js';
import { readLineCell, readPartNumberCell } from './textCells.js';

/**
 * `key` is the API field and `header` its column in the template, where `examples` fill the rows.
 * `aliases` are in order of preference. `headerPattern` is tested on a lower-case header without
 * spaces or punctuation.
 */
export const PART_FIELDS = [
  {
    key: 'name',
    label: 'Name',
    header: 'name',
    aliases: [
      'part name',
      'item name',
      'description',
      'part description',
      'desc',
      'part',
      'item',
      'product',
    ],
    headerPattern: /description|productname/,
    isRequired: true,
    readCell: readLineCell,
    examples: ['Oil filter', 'Front pads, endurance'],
  },
  {
    key: 'partNumber',
    label: 'Part number',
    header: 'part_number',
    aliases: ['part no', 'part num', 'pn', 'mpn', 'sku', 'item number', 'item no', 'oem number'],
    headerPattern: /^(?!alt).*part(number|no$|code)/,
    readCell: readPartNumberCell,
    examples: ['B6Y1-14-302A', 'GP635-R12'],
  },
  {
    key: 'brand',
    label: 'Brand',
    header: 'brand',
    aliases: ['manufacturer', 'mfr', 'mfg', 'maker'],
    headerPattern: /^(part)?(brand|manufacturer)(name)?$/,
    readCell: readLineCell,
    examples: ['Mazda', 'G-Loc'],
  },
  {
    key: 'category',
    label: 'Category',
    header: 'category',
    aliases: ['type', 'part type', 'group', 'system'],
    headerPattern: /category/,
    readCell: readLineCell,
    examples: ['Engine', 'Brakes'],
  },
  {
    key: 'qtyOnHand',
    label: 'Quantity',
    header: 'qty',
    aliases: ['qty on hand', 'on hand', 'quantity', 'in stock', 'stock', 'qoh', 'count'],
    headerPattern: /^(part|current|stock)(qty|quantity|stock)$|^(qty|quantity)(onhand|instock)$/,
    readCell: readStockCell,
    examples: ['3', '1'],
  },
  {
    key: 'minQty',
    label: 'Minimum',
    header: 'min_qty',
    aliases: ['min', 'minimum', 'reorder point', 'reorder level', 'reorder at'],
    headerPattern: /^min(imum)?(qty|quantity|stock|level|onhand)/,
    readCell: readDecimalCell,
    examples: ['2', '2'],
  },
  {
    key: 'unitCost',
    label: 'Unit cost',
    header: 'unit_cost',
    aliases: ['unit price', 'cost each', 'price each', 'cost', 'price'],
    headerPattern: /^(unit)?(cost|price)(ea|perunit|usd|eur|gbp|cad|aud)$/,
    readCell: readDecimalCell,
    examples: ['8.95', '189.00'],
  },
  {
    key: 'location',
    label: 'Location',
    header: 'location',
    aliases: ['bin', 'shelf', 'loc', 'storage', 'where'],
    headerPattern: /location|^(bin|shelf)(number|no|bin)$/,
    readCell: readLineCell,
    examples: ['Shelf B', 'Trailer bin 2'],
  },
];
