import { FAKE_REGION } from '../../../../dev/fakeSystem';
import { buildTrip, buildVehicle } from '../../../../test/builders/vehicles';
import { getDefaultSettings } from '../../settings/settings';
import { KM_PER_MILE } from '../../vehicles/units';
import { listReportEntries } from '../mileageReport';
import { renderReportHtml } from '../reportHtml';

function renderHtml({
  trips = [buildTrip()],
  vehicle = buildVehicle(),
  ratePerKm = null,
  unit = 'km',
}) {
  const entries = listReportEntries(trips, undefined);
  const settings = { ...getDefaultSettings(FAKE_REGION), unit };
  return renderReportHtml(
    { vehicle, period: { kind: 'all' }, entries, ratePerKm },
    { settings, region: FAKE_REGION, today: '2026-06-10', colors: {} },
  );
}

/** Returns the document's text, with a `|` in the position of each run of tags. */
function renderText(options) {
  return renderHtml(options).replace(/(\s*<[^>]*>\s*)+/g, '|');
}

it('lists a trip’s date, route, readings, distance, purpose and notes', () => {
  const trips = [buildTrip({ purpose: 'business', notes: 'Site survey' })];

  expect(renderText({ trips })).toContain(
    '|1 Jun 2026|Home → Studio|10,000|10,020|20|Business|Site survey|',
  );
});

it('lists a gap before the trip that follows it', () => {
  const trips = [
    buildTrip(),
    buildTrip({ date: '2026-06-02T09:00', odoStart: 10_029, odoEnd: 10_040 }),
  ];

  expect(renderText({ trips })).toContain('|Not logged|10,020|10,029|9|2 Jun 2026|');
});

it('shows the business and private totals', () => {
  const trips = [buildTrip(), buildTrip({ odoStart: 10_020, odoEnd: 10_050, purpose: 'business' })];

  expect(renderText({ trips })).toContain('|Business|30 km|1 trip|Private|20 km|1 trip|');
});

it('shows no amount without a rate', () => {
  expect(renderText({ ratePerKm: null })).not.toContain('€');
});

it.each([
  [0.3, '€30.00|at €0.30 per mi'],
  [0.725, '€72.50|at €0.725 per mi'],
  [0.4415, '€44.15|at €0.4415 per mi'],
])('shows the amount for 100 miles at an unrounded rate of %d', (ratePerMile, expectedText) => {
  const trips = [buildTrip({ odoStart: 0, odoEnd: 100 * KM_PER_MILE, purpose: 'business' })];

  expect(renderText({ trips, unit: 'mi', ratePerKm: ratePerMile / KM_PER_MILE })).toContain(
    expectedText,
  );
});

it('adds no tag for markup in any text of the user', () => {
  function listTags(text: string) {
    const vehicle = buildVehicle({ name: text, plate: text });
    const trips = [buildTrip({ fromPlace: text, toPlace: text, notes: text })];
    return renderHtml({ vehicle, trips }).match(/<[^>]*>/g);
  }

  expect(listTags('</td></title><b>"Mill" Lane<!--')).toEqual(listTags('Mill Lane'));
});

it('keeps a character reference as the user typed it', () => {
  expect(renderHtml({ trips: [buildTrip({ notes: 'Print&copy' })] })).toContain('Print&#38;copy');
});
