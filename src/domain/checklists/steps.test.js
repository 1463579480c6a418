import { parseStepLines } from './steps.js';

test('blank lines and any line ending are ignored', () => {
  expect(parseStepLines('Belts\r\n\r\n  Net \rRadio\n')).toEqual(['Belts', 'Net', 'Radio']);
});

test.each(['- Belts', '• Belts', '12. Belts', '3)\tBelts', '- [ ] Belts', '[x] Belts'])(
  'the list marker of %p is removed',
  (line) => {
    expect(parseStepLines(line)).toEqual(['Belts']);
  },
);

test.each(['4.5 qt of oil', '-2.5° camber', '10 mm socket'])('%p keeps its number', (line) => {
  expect(parseStepLines(line)).toEqual([line]);
});
