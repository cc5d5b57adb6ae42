import { FAKE_REGION } from '../../../../dev/fakeSystem';
import { hasInvalidHourRange, parsePaneValues, toPaneValues } from '../paneValues';
import { getDefaultSettings, type Settings } from '../settings';

const SETTINGS: Settings = {
  weekStart: 'sat',
  hourFrom: 7,
  hourTo: 21,
  unit: 'mi',
  volumeUnit: 'usGallons',
  currency: 'CAD',
  birthdayLeadDays: 0,
};

it('reads back every setting that it wrote', () => {
  expect(parsePaneValues(toPaneValues(SETTINGS), getDefaultSettings(FAKE_REGION))).toEqual(
    SETTINGS,
  );
});

it('keeps the current settings if the pane is empty', () => {
  expect(parsePaneValues({}, SETTINGS)).toEqual(SETTINGS);
});

it.each(['', ' ', 'seven', '-1', '6.5', '24'])('keeps the current hourFrom for %j', (hourFrom) => {
  expect(parsePaneValues({ hourFrom }, SETTINGS).hourFrom).toBe(7);
});

it.each([
  [{ hourFrom: '9', hourTo: '10' }, false],
  [{ hourFrom: '10', hourTo: '10' }, true],
  [{ hourFrom: '10', hourTo: '9' }, true],
  [{}, false],
])('hasInvalidHourRange(%j) is %s', (paneValues, expected) => {
  expect(hasInvalidHourRange(paneValues)).toBe(expected);
});
