import { getMileageWarning, projectStock } from './warnings.js';

describe('getMileageWarning', () => {
  const context = { vehicle: { mileage: 150_000 }, today: '2026-03-10' };

  test.each([
    ['2026-03-10', 170_000, null],
    ['2026-03-10', 170_001, { reason: 'jump', increase: 20_001 }],
    ['2026-03-09', 150_001, { reason: 'backdated', increase: 1 }],
    ['2026-03-09', 150_000, null],
    ['2026-02-08', 150_000, null],
    ['2026-02-07', 150_000, { reason: 'prefilled', increase: 0 }],
    ['2020-01-01', 90_000, null],
    ['2020-01-01', null, null],
  ])('an entry on %s at %p gives %j', (date, mileage, expected) => {
    expect(getMileageWarning({ date, mileage }, context)).toEqual(expected);
  });

  test('editing an old entry at the current mileage gives no warning', () => {
    const original = { date: '2020-01-01', mileage: 150_000 };

    expect(getMileageWarning(original, { ...context, original })).toBeNull();
  });

  test('an unchanged reading from a replaced odometer gives no warning', () => {
    const original = { date: '2020-01-01', mileage: 300_000 };

    expect(getMileageWarning(original, { ...context, original })).toBeNull();
  });
});

describe('projectStock', () => {
  const buildUse = (quantity, values) => ({
    partId: 'oil',
    isFromStock: true,
    quantity,
    ...values,
  });
  const projectOil = (qtyOnHand, drafts, originalParts = []) =>
    projectStock({ id: 'oil', qtyOnHand }, drafts, originalParts);

  test('is short when the rows of one part together exceed its stock', () => {
    expect(projectOil('3', [buildUse('2'), buildUse('2')])).toEqual({
      available: '3',
      remaining: '-1',
      isShort: true,
    });
  });

  test('three uses of 0.1 leave exactly 0 of 0.3, without a warning', () => {
    const drafts = [buildUse('0.1'), buildUse('0.1'), buildUse('0.1')];

    expect(projectOil('0.3', drafts)).toEqual({ available: '0.3', remaining: '0', isShort: false });
  });

  test('ignores other parts and rows that are not taken from stock', () => {
    const drafts = [buildUse('9', { isFromStock: false }), buildUse('9', { partId: 'filter' })];

    expect(projectOil('3', drafts).remaining).toBe('3');
  });

  test('an edit takes only the difference', () => {
    expect(projectOil('2', [buildUse('2')], [buildUse('1')])).toEqual({
      available: '3',
      remaining: '1',
      isShort: false,
    });
  });

  test('an edit that takes nothing more gives no warning when stock is already negative', () => {
    expect(projectOil('-1', [buildUse('4')], [buildUse('4')]).isShort).toBe(false);
  });
});
