import * as v from 'valibot';

import { INVALID_CASES, VALID_CASES } from '../../../tests/support/validationCases.js';
import * as validation from './index.js';

const schemas = { ...validation };
const {
  checklistTemplateSchema,
  mileageSchema,
  partSchema,
  serviceEntrySchema,
  signUpSchema,
  specsSchema,
  vehicleSchema,
} = schemas;

const VEHICLE = { year: '1999', make: 'Mazda', model: 'Miata', mileage: '150000' };

/** The message for each field path, as a form shows them. */
function getMessages(schema, values) {
  const { issues = [] } = v.safeParse(schema, values, { abortPipeEarly: true });
  return Object.fromEntries(issues.map((issue) => [v.getDotPath(issue), issue.message]));
}

describe('shared cases', () => {
  test.each(VALID_CASES)('accepts $title', ({ entity, field, values, expected }) => {
    expect(v.parse(schemas[`${entity}Schema`], values)[field]).toBe(expected);
  });

  test.each(INVALID_CASES)('refuses $title', ({ entity, field, values }) => {
    expect(Object.keys(getMessages(schemas[`${entity}Schema`], values))).toEqual([field]);
  });
});

describe('numbers', () => {
  test('a cost typed with a comma keeps its value when the form is saved again', () => {
    const savedPart = v.parse(partSchema, { name: 'Oil filter', unitCost: '15,65' });

    expect(savedPart.unitCost).toBe('15.65');
    expect(v.parse(partSchema, savedPart).unitCost).toBe('15.65');
  });

  test('a mileage may have thousands separators', () => {
    expect(v.parse(mileageSchema, { mileage: '150,000' })).toEqual({ mileage: 150000 });
  });

  test.each([
    ['150000.4', 'Enter a whole number.'],
    ['', 'Enter the mileage.'],
    ['lots', 'Enter a number.'],
    ['2000001', 'Enter a number between 0 and 2,000,000.'],
  ])('the mileage %p is an error', (mileage, message) => {
    expect(getMessages(mileageSchema, { mileage })).toEqual({ mileage: message });
  });

  test('an ambiguous cost is an error that offers both spellings', () => {
    expect(getMessages(partSchema, { name: 'Engine', unitCost: '1,250' })).toEqual({
      unitCost: 'That could mean two things. Type 1250, or 1,2500 for decimals.',
    });
  });
});

describe('vehicleSchema', () => {
  afterEach(() => jest.useRealTimers());

  test('accepts a 1972 car with a chassis number and no VIN', () => {
    const values = { ...VEHICLE, year: '1972', vin: '', chassisNumber: 'HLS30-56789' };

    expect(v.parse(vehicleSchema, values)).toMatchObject({
      year: 1972,
      vin: null,
      chassisNumber: 'HLS30-56789',
    });
  });

  test('points a short VIN to the chassis number field', () => {
    expect(getMessages(vehicleSchema, { ...VEHICLE, vin: 'HLS30-56789' }).vin).toContain(
      'Chassis number',
    );
  });

  test('accepts years up to next year', () => {
    jest.useFakeTimers({ now: new Date('2030-06-15') });

    expect(getMessages(vehicleSchema, { ...VEHICLE, year: '2031' })).toEqual({});
    expect(getMessages(vehicleSchema, { ...VEHICLE, year: '2032' })).toEqual({
      year: 'Enter a year between 1900 and 2031.',
    });
  });
});

describe('specsSchema', () => {
  test('keeps the order of the rows and drops blank ones', () => {
    const specs = [
      { name: 'Engine', value: '1.8' },
      { name: '', value: '' },
      { name: '2024', value: '' },
    ];

    expect(v.parse(specsSchema, { specs })).toEqual({
      specs: { Engine: '1.8', 2024: '' },
      specOrder: ['Engine', '2024'],
    });
  });

  test('refuses a value without a name', () => {
    expect(getMessages(specsSchema, { specs: [{ name: ' ', value: '1.8' }] })).toEqual({
      'specs.0.name': 'Name this spec.',
    });
  });

  test('refuses a repeated name, which would lose a value', () => {
    const specs = [
      { name: 'Oil', value: '10W-30' },
      { name: 'Oil ', value: '4 qt' },
    ];

    expect(getMessages(specsSchema, { specs })).toEqual({
      'specs.1.name': 'Another spec has this name.',
    });
  });
});

test('partSchema clears blank fields and omits absent ones', () => {
  const values = { name: 'Oil filter', brand: ' ', vehicleId: '', unitCost: null, minQty: '' };

  expect(v.parse(partSchema, values)).toStrictEqual({
    name: 'Oil filter',
    brand: null,
    vehicleId: null,
    unitCost: null,
    minQty: '0',
  });
});

test('serviceEntrySchema reports an error on the part row that has it', () => {
  const entry = { date: '2025-09-08', mileage: '1', type: 'oil', title: 'Oil change' };
  const parts = [
    { name: 'Oil', quantity: '4,5' },
    { name: 'Oil filter', quantity: '0' },
  ];

  expect(getMessages(serviceEntrySchema, { ...entry, parts })).toEqual({
    'parts.1.quantity': 'Enter more than 0.',
  });
});

describe('checklistTemplateSchema', () => {
  test('outputs the text of the steps that are not blank', () => {
    const items = [{ text: ' Straps ' }, { text: '' }];

    expect(v.parse(checklistTemplateSchema, { name: 'Trailer', items }).items).toEqual(['Straps']);
  });

  test.each([
    [0, 'Add at least one step.'],
    [201, 'Use at most 200 steps.'],
  ])('refuses %i steps', (stepCount, message) => {
    const items = Array(stepCount).fill({ text: 'Straps' });

    expect(getMessages(checklistTemplateSchema, { name: 'Trailer', items })).toEqual({
      items: message,
    });
  });
});

describe('signUpSchema', () => {
  test('normalizes the address and leaves the password as typed', () => {
    expect(v.parse(signUpSchema, { email: ' Crew@Example.com ', password: ' ten chars' })).toEqual({
      email: 'crew@example.com',
      password: ' ten chars',
    });
  });

  test('refuses a malformed address and a short password', () => {
    expect(getMessages(signUpSchema, { email: 'crew@example', password: '🏁🏁🏁🏁🏁' })).toEqual({
      email: 'Enter an address like name@example.com.',
      password: 'Use at least 10 characters.',
    });
  });
});
