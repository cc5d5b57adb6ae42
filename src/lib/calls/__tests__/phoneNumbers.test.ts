import { classifyPhoneNumber, formatPhoneNumber, removeDuplicateNumbers } from '../phoneNumbers';
import { buildCallUrl, buildMessageUrl } from '../phoneUrls';

it.each([
  ['020 7946 0321', 'complete'],
  ['+1 202 555 0143', 'complete'],
  ['020 7946 0321 ext. 12', 'withExtension'],
  ['111', 'shortCode'],
  ['*#06#', 'shortCode'],
  ['020 7946 0321 0321', 'unknown'],
  ['reception', 'noDigits'],
])('classifies "%s" as %s', (text, expected) => {
  expect(classifyPhoneNumber(text, 'GB')).toBe(expected);
});

it.each([
  ['+442079460321', 'GB', '020 7946 0321'],
  ['02079460321', 'GB', '020 7946 0321'],
  ['+442079460321', 'DE', '+44 20 7946 0321'],
  ['+442079460321', null, '+44 20 7946 0321'],
  ['02079460321', '001', '02079460321'],
  ['020 7946 0321 (office)', 'GB', '020 7946 0321 (office)'],
  ['020 7946 0321,,1234#', 'GB', '020 7946 0321,,1234#'],
  ['111', 'GB', '111'],
])('formats "%s" in region %s as "%s"', (text, regionCode, expected) => {
  expect(formatPhoneNumber(text, regionCode)).toBe(expected);
});

it('treats the national and international form as one number', () => {
  const phoneNumbers = [
    { label: 'mobile', number: '020 7946 0321' },
    { label: null, number: '+442079460321' },
  ];

  expect(removeDuplicateNumbers(phoneNumbers, 'GB')).toEqual([phoneNumbers[0]]);
});

it.each([
  ['(020) 7946-0321', 'tel:02079460321'],
  ['+44 (0)20 7946 0321', 'tel:+442079460321'],
  ['020 7946 0321 ext. 12', 'tel:02079460321,12'],
  ['020 7946 0321 x12', 'tel:02079460321,12'],
  ['020 7946 0321,,1234#', 'tel:02079460321,,1234%23'],
  ['０２０ ٧٩٤٦ 0321', 'tel:02079460321'],
  ['111?body=text', 'tel:111'],
])('dials "%s" as %s', (number, expected) => {
  expect(buildCallUrl(number)).toBe(expected);
});

it('addresses a message without the extension', () => {
  expect(buildMessageUrl('+44 20 7946 0321 ext. 12')).toBe('sms:+442079460321');
});
