import { buildMailUrl, buildPhoneUrl } from './contactUrls';

test.each([
  ['(207) 555-0100', 'tel:2075550100'],
  ['0199 000123', 'tel:0199000123'],
  ['+44 (0)20 7946 0000 ext. 12', 'tel:+442079460000,12'],
])('the phone number "%s" is dialled as %s', (phone, expected) => {
  expect(buildPhoneUrl(phone)).toBe(expected);
});

test('an email address cannot add a header to the link', () => {
  expect(buildMailUrl('a?bcc=b@alder.example')).toBe('mailto:a%3Fbcc%3Db@alder.example');
});
