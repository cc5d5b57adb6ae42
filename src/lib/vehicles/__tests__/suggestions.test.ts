import { buildTrip } from '../../../../test/builders/vehicles';
import { findDrivenRoute, proposeOrigin, suggestNames } from '../suggestions';

const outboundRoute = buildTrip({ fromPlace: 'Home', toPlace: 'Café Lumière' });
const returnRoute = buildTrip({ fromPlace: 'Café Lumière', toPlace: 'Home' });

describe('findDrivenRoute', () => {
  it('ignores case, accents and surrounding spaces', () => {
    expect(findDrivenRoute([outboundRoute], 'home ', 'CAFE LUMIERE')).toBe(outboundRoute);
  });

  it('prefers the same direction', () => {
    const routes = [returnRoute, outboundRoute];

    expect(findDrivenRoute(routes, 'Home', 'Café Lumière')).toBe(outboundRoute);
  });

  it('falls back to the reverse direction', () => {
    expect(findDrivenRoute([returnRoute], 'Home', 'Café Lumière')).toBe(returnRoute);
  });

  it('finds no route from another origin', () => {
    expect(findDrivenRoute([outboundRoute], 'Studio', 'Café Lumière')).toBeUndefined();
  });
});

describe('proposeOrigin', () => {
  it('proposes the last destination', () => {
    expect(proposeOrigin([outboundRoute], 'Studio', 'Café Lumière')).toBe('Studio');
  });

  it('proposes the earlier origin if the last trip had the same destination', () => {
    expect(proposeOrigin([outboundRoute], 'Café Lumière', 'Café Lumière')).toBe('Home');
  });
});

describe('suggestNames', () => {
  const names = ['Studio', 'Home', 'Café Lumière'];

  it('lists each name once, in its latest spelling', () => {
    expect(suggestNames(['Studio', 'Home', 'studio'], '')).toEqual(['Studio', 'Home']);
  });

  it('keeps the names that contain the typed text', () => {
    expect(suggestNames(names, 'lumie')).toEqual(['Café Lumière']);
  });

  it('lists the alternatives to a complete name', () => {
    expect(suggestNames(names, 'Home')).toEqual(['Studio', 'Café Lumière']);
  });

  it('omits the excluded name', () => {
    expect(suggestNames(names, '', 'studio')).toEqual(['Home', 'Café Lumière']);
  });

  it('lists at most eight names', () => {
    expect(suggestNames([...'abcdefghij'], '')).toEqual([...'abcdefgh']);
  });
});
