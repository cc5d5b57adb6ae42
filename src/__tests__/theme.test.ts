import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { darkTheme, lightTheme } from '../theme';

extend([a11yPlugin]);

const ACCENTS = ['accent', 'birthdays', 'todos', 'calls', 'car', 'error', 'success', 'warning'];

describe.each([
  ['dark', darkTheme.colors],
  ['light', lightTheme.colors],
])('%s theme', (_name, colors) => {
  it.each(['text', 'secondary', ...ACCENTS])(
    'gives %s a contrast of 4.5 on each background',
    (name) => {
      const contrasts = [colors.screen, colors.card, colors.raised].map((background) =>
        colord(colors[name]).contrast(background),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(ACCENTS)('gives text on %s a contrast of 4.5', (name) => {
    expect(colord(colors.onAccent).contrast(colors[name])).toBeGreaterThanOrEqual(4.5);
  });
});
