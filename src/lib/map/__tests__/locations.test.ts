import { parseLocation } from '../locations';

describe('parseLocation', () => {
  it.each([
    ['52.52, 13.405', 52.52, 13.405],
    [' -33.86,+151.21 ', -33.86, 151.21],
    ['geo:52.52,13.405', 52.52, 13.405],
    ['GEO:52,-13,40;u=35', 52, -13],
    ['geo:52.52,13.405?z=12', 52.52, 13.405],
    ['geo:0,0?q=52.52,13.405(Studio)', 52.52, 13.405],
  ])('reads the coordinates of %p', (location, latitude, longitude) => {
    expect(parseLocation(location)).toEqual({
      type: 'coordinates',
      coordinates: { latitude, longitude },
    });
  });

  it.each([
    ['12 Harbour Road', '12 Harbour Road'],
    [' Studio\n12 Harbour  Road ', 'Studio 12 Harbour Road'],
    ['12, 14', '12, 14'],
    ['91.5, 13.4', '91.5, 13.4'],
    ['geo:0,0?q=Mill+Lane%2C+Leeds', 'Mill Lane, Leeds'],
    ['Studio https://meet.example.com/1?pwd=secret', 'Studio'],
  ])('reads %p as the address %p', (location, address) => {
    expect(parseLocation(location)).toEqual({ type: 'address', address });
  });

  it.each([null, '', ' \n', 'https://meet.example.com/studio', 'www.example.com', 'geo:0,0'])(
    'finds no physical location in %p',
    (location) => {
      expect(parseLocation(location)).toBeNull();
    },
  );
});
