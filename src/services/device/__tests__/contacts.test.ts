import * as Contacts from 'expo-contacts/legacy';
import { listNextBirthdays } from '../../../lib/birthdays/occurrences';
import { listPeople } from '../../../lib/contacts/people';
import { createDeviceContacts } from '../contacts';

jest.mock('expo-contacts/legacy', () => ({
  ContactTypes: { Person: 'person' },
  Fields: { Name: 'name', PhoneNumbers: 'phoneNumbers', Birthday: 'birthday' },
  getContactsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  presentContactPickerAsync: jest.fn(),
  presentFormAsync: jest.fn(),
}));

const contactsModule = jest.mocked(Contacts);
const service = createDeviceContacts();

function listContacts(...deviceContacts) {
  const data = deviceContacts.map((contact, index) => ({
    id: `${index}`,
    name: `Person ${index}`,
    ...contact,
  }));
  contactsModule.getContactsAsync.mockResolvedValue({ data });
  return service.listContacts();
}

function buildAndroidContact(...values: string[]) {
  return { rawDates: values.map((value) => ({ type: 'birthday', value })) };
}

beforeEach(() => {
  jest.clearAllMocks();
  contactsModule.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
});

it('requests only names, numbers and birthdays, in one page', async () => {
  await listContacts();

  expect(contactsModule.getContactsAsync.mock.calls).toEqual([
    [{ fields: ['name', 'phoneNumbers', 'birthday'] }],
  ]);
});

it('converts the 0-based month of an iOS birthday', async () => {
  const [contact] = await listContacts({ birthday: { month: 0, day: 5, format: 'gregorian' } });

  expect(contact.birthday).toEqual({ month: 1, day: 5, year: null });
});

it('derives dates and ages from each form of Android birthday', async () => {
  const contacts = await listContacts(
    buildAndroidContact('--05-04'),
    buildAndroidContact('1604-08-09'),
    buildAndroidContact('19500504'),
    { ...buildAndroidContact('--02-29'), birthday: { month: 2, day: 1 } },
  );

  expect(listNextBirthdays(listPeople(contacts, 2026), '2026-01-01')).toMatchObject([
    { date: '2026-02-28', age: null },
    { date: '2026-05-04', age: null },
    { date: '2026-05-04', age: 76 },
    { date: '2026-08-09', age: null },
  ]);
});

it('prefers the real year among the dates of linked Android accounts', async () => {
  const [contact] = await listContacts(buildAndroidContact('--05-04', '1604-05-04', '1980-05-04'));

  expect(contact.birthday.year).toBe(1980);
});

it.each([
  ['an anniversary', { rawDates: [{ type: 'anniversary', value: '2010-05-04' }] }],
  ['a malformed date', buildAndroidContact('4 May', null)],
  ['a year without a day', { birthday: { year: 1980 } }],
])('lists a contact with %s without a birthday', async (_name, deviceContact) => {
  expect(await listContacts(deviceContact)).toMatchObject([{ birthday: null }]);
});

it.each([
  [{ name: undefined, company: 'Mill Lane Dental' }, 'Mill Lane Dental'],
  [{ name: 'null null', phoneNumbers: [{ number: '111' }] }, '111'],
  [{ name: ' ' }, 'No name'],
])('names %j "%s"', async (deviceContact, displayName) => {
  expect(await listContacts(deviceContact)).toMatchObject([{ displayName }]);
});

it.each([
  ['workMobile', 'work mobile'],
  ['iPhone', 'iPhone'],
  ['unknown', null],
])('converts the number label %s to %s', async (label, expected) => {
  const [contact] = await listContacts({ phoneNumbers: [{ label, number: '111' }] });

  expect(contact.phoneNumbers).toEqual([{ label: expected, number: '111' }]);
});

it('resolves a cancelled picker to null', async () => {
  contactsModule.presentContactPickerAsync.mockResolvedValue(undefined);

  expect(await service.pickContact()).toBeNull();
});

it('does not open the picker without permission', async () => {
  contactsModule.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });

  await expect(service.pickContact()).rejects.toThrow('denied');
  expect(contactsModule.presentContactPickerAsync).not.toHaveBeenCalled();
});

it('passes contact data to the form for a new contact, without which Android opens nothing', async () => {
  await service.openContactForm(null);

  expect(contactsModule.presentFormAsync).toHaveBeenCalledWith(
    null,
    { contactType: 'person', name: '' },
    { isNew: true },
  );
});
