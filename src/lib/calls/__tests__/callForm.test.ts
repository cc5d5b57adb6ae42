import { FAKE_REGION } from '../../../../dev/fakeSystem';
import { buildCall } from '../../../../test/builders/calls';
import { createCallSchema, toCallFormValues } from '../callForm';

const ERROR_CODES = ['contactMissing', 'numberInvalid', 'minutesInvalid', 'minutesTooHigh'];
const schema = createCallSchema(
  FAKE_REGION,
  Object.fromEntries(ERROR_CODES.map((code) => [code, code])),
);

function parseForm(changes) {
  return schema.safeParse({ ...toCallFormValues(buildCall(), FAKE_REGION), ...changes });
}

it('returns an unchanged call as it was', () => {
  const call = buildCall({ contactId: '7', number: '+44 20 7946 0321', notes: 'Oak\nBrass' });

  expect({ ...call, ...schema.parse(toCallFormValues(call, FAKE_REGION)) }).toEqual(call);
});

it('trims the name and turns blank text into null', () => {
  const { data } = parseForm({
    contact: { contactId: null, name: ' Ann ' },
    number: ' ',
    notes: '\n',
  });

  expect(data).toMatchObject({ name: 'Ann', number: null, notes: null });
});

it('names a call without a contact after its number', () => {
  expect(parseForm({ contact: null, number: '02079460321' }).data.name).toBe('020 7946 0321');
});

it('renames a call that is named after its number when the number changes', () => {
  const values = toCallFormValues(buildCall({ name: '111', number: '111' }), FAKE_REGION);

  expect(schema.parse({ ...values, number: '101' }).name).toBe('101');
});

it('gives a missed call no duration', () => {
  expect(parseForm({ direction: 'missed', minutes: '12' }).data.durationMin).toBe(0);
});

it('reads a blank duration as 0', () => {
  expect(parseForm({ minutes: '' }).data.durationMin).toBe(0);
});

it.each([
  ['contact', null, 'contactMissing'],
  ['number', 'reception', 'numberInvalid'],
  ['minutes', 'abc', 'minutesInvalid'],
  ['minutes', '-1', 'minutesInvalid'],
  ['minutes', '2,5', 'minutesInvalid'],
  ['minutes', '1441', 'minutesTooHigh'],
])('rejects %s "%s" with %s', (field, value, message) => {
  expect(parseForm({ [field]: value }).error.issues).toMatchObject([{ path: [field], message }]);
});
