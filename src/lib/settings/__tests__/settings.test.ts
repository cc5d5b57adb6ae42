import fc from 'fast-check';
import { FAKE_REGION } from '../../../../dev/fakeSystem';
import { assertProperty } from '../../../../test/property';
import { getDefaultSettings, parseSettings } from '../settings';

const DEFAULTS = getDefaultSettings(FAKE_REGION);

describe('getDefaultSettings', () => {
  it.each([
    ['metric', 'km', 'litres'],
    ['uk', 'mi', 'litres'],
    ['us', 'mi', 'usGallons'],
  ])('maps the %s measurement system to %s and %s', (measurementSystem, unit, volumeUnit) => {
    const settings = getDefaultSettings({ ...FAKE_REGION, measurementSystem });

    expect(settings).toMatchObject({ unit, volumeUnit });
  });

  it('takes the currency from the region', () => {
    expect(getDefaultSettings({ ...FAKE_REGION, currencyCode: 'SEK' }).currency).toBe('SEK');
  });
});

describe('parseSettings', () => {
  it.each([
    { weekStart: 'tue' },
    { hourFrom: -1 },
    { hourFrom: 7.5 },
    { hourTo: 25 },
    { volumeUnit: null },
    { currency: 'euro' },
    { birthdayLeadDays: 31 },
  ])('replaces %j without resetting the other settings', (invalidValues) => {
    const settings = parseSettings({ unit: 'mi', ...invalidValues }, DEFAULTS);

    expect(settings).toEqual({ ...DEFAULTS, unit: 'mi' });
  });

  it('returns the fallback for a value that is not an object', () => {
    expect(parseSettings('mon', DEFAULTS)).toEqual(DEFAULTS);
  });

  it('always returns hourFrom less than hourTo', () => {
    const hour = fc.option(fc.integer({ min: -2, max: 26 }));

    assertProperty(
      fc.property(hour, hour, (hourFrom, hourTo) => {
        const settings = parseSettings(
          { hourFrom, hourTo },
          { ...DEFAULTS, hourFrom: 8, hourTo: 18 },
        );
        return settings.hourFrom < settings.hourTo;
      }),
    );
  });
});
