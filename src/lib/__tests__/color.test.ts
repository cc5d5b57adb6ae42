import { colord } from 'colord';
import fc from 'fast-check';
import { assertProperty } from '../../../test/property';
import { adjustForContrast, getTintColors } from '../color';

const anyColor = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

it.each(['#121212', '#1E1E1E', '#F5F6F8', '#FFFFFF'])(
  'gives event text a contrast of 4.5 for any calendar colour on %s',
  (background) => {
    assertProperty(
      fc.property(anyColor, (color) => {
        const { fill, text } = getTintColors(color, background);

        expect(colord(text).contrast(fill)).toBeGreaterThanOrEqual(4.5);
      }),
    );
  },
);

it('keeps a colour that is already readable', () => {
  expect(adjustForContrast('#4f9df5', '#121212')).toBe('#4f9df5');
});

it('keeps the hue of a colour that it adjusts', () => {
  expect(colord(adjustForContrast('#000080', '#121212')).hue()).toBe(240);
});
