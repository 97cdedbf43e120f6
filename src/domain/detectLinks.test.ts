import { detectLinks } from './detectLinks';

const listUrls = (text) => detectLinks(text).map(({ url }) => url);

test.each([
  '+441234567890',
  '020 7946 0958',
  '07700 900123',
  '(202) 555-0179',
  '(202) 555.0179',
  '202.555.0179',
  '1-800-555 0199',
  '+1 (202) 555-0179',
  '555-0179',
  '+1\u00A0202\u2011555\u20110179',
  '01 23 45 67 89',
  '01.23.45.67.89',
  '+33 6 12 34 56 78',
  '030/1234567',
  '0171 / 123 45 67',
  '+49 30/1234567',
  '0049 171 1234567',
  '+49 6221 123456-78',
  '06 - 12345678',
  '070-123 45 67',
  '+41 44 668 18 00',
  '912 345 678',
  '(+351) 912 345 678',
  '8 (495) 123-45-67',
  '+55 11 91234-5678',
  '+54 9 11 2345-6789',
  '+91-98765 43210',
  '+86 138 0013 8000',
  '03-1234-5678',
  '(02) 9876 5432',
  '123456',
  '+123456789012345',
])('the number %s is dialled whole', (phoneNumber) => {
  expect(detectLinks(`Call ${phoneNumber}.`)).toEqual([
    {
      kind: 'phone',
      startIndex: 5,
      endIndex: 5 + phoneNumber.length,
      url: `tel:${phoneNumber.replace(/[^\d+]/g, '')}`,
    },
  ]);
});

test.each([
  ['+44 (0)20 7946 0958', ['+442079460958']],
  ['电话13800138000。', ['13800138000']],
  ['555-0179 555-0180', ['5550179', '5550180']],
  ['2025550179 2025550180', ['2025550179', '2025550180']],
  ['2025550179/2025550180', ['2025550179', '2025550180']],
  ['(202) 555-0179 (202) 555-0180', ['2025550179', '2025550180']],
  ['020 7946 0958 07700 900123', ['02079460958', '07700900123']],
  ['020 7946 0958 / 020 7946 0959', ['02079460958', '02079460959']],
  ['01 23 45 67 89, 06 12 34 56 78', ['0123456789', '0612345678']],
  ['+1 202 555 0179 +1 202 555 0180', ['+12025550179', '+12025550180']],
  ['020 7946 0958 2 times', ['02079460958']],
  ['202-555-0179 24 hours', ['2025550179']],
  ['020 7946 0958 10am', ['02079460958']],
  ['2026-07-01 14:30 555-0179', ['5550179']],
])('"%s" dials %j', (text, dialStrings) => {
  expect(listUrls(text)).toEqual(dialStrings.map((digits) => `tel:${digits}`));
});

test.each([
  '12345',
  '1234567890123456',
  '2026-07-01',
  '01.07.2026',
  '01/07/2026',
  '07/2026',
  '1990–2005',
  '09:00-17:30',
  '48.858370',
  '48.858370, 2.294481',
  'DE89 3704 0044 0532 0130 00',
  'GB29NWBK60161331926819',
  '4111 1111 1111 1111',
  '4000 0000 0000 0002',
  'ISBN 978-3-16-148410-0',
  '192.168.100.200',
  '1.000.000',
  '1 500 000',
  '$1234567',
  '123456,50',
  'INV-2026001',
  '1 2 3 4 5 6 7 8',
  'javascript:alert(1)',
  'file:///etc/hosts',
  'ftp://example.com/1234567',
  'fernfold://list',
  'notes.md',
])('"%s" is not a link', (text) => {
  expect(listUrls(text)).toEqual([]);
});

test.each([
  ['https://example.com/wiki/Mole_(sauce).', 'https://example.com/wiki/Mole_(sauce)'],
  ['(see http://example.com/a?b=1)', 'http://example.com/a?b=1'],
  ['https://example.com/2025550179', 'https://example.com/2025550179'],
  ['HTTPS://example.com/A', 'https://example.com/A'],
  ['www.example.com, then', 'https://www.example.com'],
  ['请看https://example.com', 'https://example.com'],
  ['Mail ann.lee+x@example.co.uk.', 'mailto:ann.lee+x@example.co.uk'],
  ['2025550179@example.com', 'mailto:2025550179@example.com'],
])('"%s" opens %s', (text, url) => {
  expect(listUrls(text)).toEqual([url]);
});

test('links of different kinds are listed in text order', () => {
  expect(detectLinks('😀 555-0179 a@b.org www.b.org')).toMatchObject([
    { kind: 'phone', startIndex: 3, endIndex: 11 },
    { kind: 'email', startIndex: 12, endIndex: 19 },
    { kind: 'url', startIndex: 20, endIndex: 29 },
  ]);
});
