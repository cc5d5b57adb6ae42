import { FUELLY_FILE } from '../../../../test/builders/importFiles';
import { readText } from '../../../../test/importText';

const GALLONS_FILE = FUELLY_FILE.replace(' km, litres', ' miles, gallons');

const APP_FILE = `Type,MPG,Date,Time,Vehicle,Odometer,Filled Up,Cost/Gallon,Gallons,Total Cost,Octane,Gas Brand,Location,Tags,Payment Type,Tire Pressure,Notes,Services
Gas,30.1,2025-03-14,5:45 PM,Truck,"12,500",Partial,$3.499,10.000,$34.99,,,Main Street,,,,Road trip,
Service,,2025-03-20,09:00,Truck,"12,700",,,,"$1,250.00",,,,,,,,Tires
`;

it('asks which gallon is meant and assumes the US one', async () => {
  const { refuels, questions } = await readText(GALLONS_FILE);

  expect(questions).toMatchObject([{ topic: 'gallonUnit' }]);
  expect(refuels[0].litres).toBeCloseTo(151.416);
});

it('changes the volume but not the price for UK gallons', async () => {
  const { refuels } = await readText(GALLONS_FILE, { gallonUnit: 'ukGallons' });

  expect(refuels[0]).toMatchObject({ litres: expect.closeTo(181.844), totalPrice: 80 });
});

it('keeps the vehicles of one file separate', async () => {
  const { sourceLogs } = await readText(FUELLY_FILE.replace('"Van"', '"Golf"'));

  expect(sourceLogs.map((log) => [log.vehicle.name, log.refuels.length])).toEqual([
    ['Golf', 1],
    ['Van', 2],
  ]);
});

it('derives the readings of a log kept by trip distance', async () => {
  const { refuels } = await readText(FUELLY_FILE.replace(/2\d{4}\.0/g, ''));

  expect(refuels.map((refuel) => refuel.odometer)).toEqual([0, 400, 1000]);
});

it('counts back from the first known reading', async () => {
  const { refuels } = await readText(FUELLY_FILE.replace(/20\d{3}\.0/g, '0'));

  expect(refuels.map((refuel) => refuel.odometer)).toEqual([20_000, 20_400, 21_000]);
});

it('reads the separate services file', async () => {
  const { vehicle, costs } = await readText(
    `car_name, model, odometer, price, service_date, date_added, tags, service_type, sub_service_types, notes
Van,Transit,20500,49.9,2025-03-20,,,service,Engine Oil,5W-30
Van,Transit,0,300,2025-03-21,,,expense,Insurance,
Van,Transit,10,21000,2024-01-30,,,bought,,`,
  );

  expect(vehicle.name).toBe('Van');
  expect(costs).toMatchObject([
    { category: 'service', amount: 49.9, notes: 'Engine Oil · 5W-30' },
    { category: 'insurance', amount: 300 },
    { category: 'other', amount: 21_000, notes: 'bought' },
  ]);
});

it('reads a refuel of the app’s layout', async () => {
  const { refuels } = await readText(APP_FILE);

  expect(refuels).toMatchObject([
    {
      date: new Date('2025-03-14T17:45').getTime(),
      odometer: expect.closeTo(20_116.8),
      litres: expect.closeTo(37.854),
      totalPrice: 34.99,
      fullTank: false,
      station: 'Main Street',
      notes: 'Road trip',
    },
  ]);
});

it('reads a service of the app’s layout', async () => {
  const { costs } = await readText(APP_FILE);

  expect(costs).toMatchObject([{ category: 'service', amount: 1250, notes: 'Tires' }]);
});
