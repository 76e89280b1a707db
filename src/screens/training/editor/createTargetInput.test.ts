import fc from 'fast-check';
import {createTargetInput} from './createTargetInput';

it('shows typed watts unchanged at any FTP', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 30, max: 700}),
      fc.nat(300),
      (ftpW, powerW) => {
        const {formatText, parseText} = createTargetInput(
          'power',
          ftpW,
          'metric',
        );

        expect(formatText(parseText(String(powerW)))).toBe(String(powerW));
      },
    ),
  );
});

it('reads a pace per mile as a percentage of threshold speed', () => {
  const {parseText} = createTargetInput('pace', 1609.344 / 480, 'imperial');

  expect(parseText('10:00')).toBeCloseTo(80);
});

it('rejects a heart rate above the maximum', () => {
  const {requiredSchema} = createTargetInput('hr', 190, 'metric');

  expect(() => requiredSchema.validateSync('195')).toThrow(
    'Enter a value from 57 to 190 bpm.',
  );
});
