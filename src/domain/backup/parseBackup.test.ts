import * as fc from 'fast-check';

import backup from '../../../test/fixtures/backup-v1.json';
import { stringifyBackup } from '../../../test/stringifyBackup';
import { MAX_BACKUP_BYTE_COUNT } from './backup';
import { MAX_CONTAINER_COUNT } from './findExceededJsonLimit';
import { parseBackup, type ParsedBackup } from './parseBackup';

const TEXT = JSON.stringify(backup);
const [PRODUCT] = backup.products;
const [ENTRY] = backup.journalEntries;

function parseText(text: string): ParsedBackup {
  return parseBackup(new TextEncoder().encode(text));
}

function reverseKeys(_key: string, value: unknown): unknown {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ['a byte order mark', `\uFEFF${TEXT}`],
  ['CRLF line endings', `${JSON.stringify(backup, null, 2)}\n`.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(backup, null, '\t')],
  ['reordered keys', JSON.stringify(backup, reverseKeys)],
  ['escaped non-ASCII characters', TEXT.replace('è', '\\u00e8')],
  ['an added entitlement', stringifyBackup({ entitlement: { isPro: true }, isPro: true })],
])('a backup with %s gives the same data', (_description, text) => {
  expect(parseText(text)).toEqual({ status: 'valid', backup });
});

test.each([
  ['an empty file', '', 'empty'],
  ['only white space', '\uFEFF \r\n', 'empty'],
  ['plain text', 'Shopping list', 'foreign'],
  ["another app's JSON", '{"formatVersion":1,"products":[]}', 'foreign'],
  ['JSON that only mentions the app', '{"name":"dewlayer"}', 'foreign'],
  ['a truncated backup', TEXT.slice(0, -20), 'malformedJson'],
  ['a newer format', '{"app":"dewlayer","formatVersion":2}', 'newerFormat'],
  ['a million nested arrays', `{"app":"dewlayer","products":${'['.repeat(1e6)}`, 'tooDeep'],
  [
    'nine million empty arrays',
    `{"app":"dewlayer","products":[${'[],'.repeat(9e6)}[]]}`,
    'tooManyContainers',
  ],
  [
    'nesting after a string that ends in a backslash',
    `{"app":"dewlayer","a":"\\\\","b":${'['.repeat(100)}`,
    'tooDeep',
  ],
  ['a missing version', stringifyBackup({ formatVersion: undefined }), 'invalidRecord'],
  ['a missing section', stringifyBackup({ journalEntries: undefined }), 'invalidRecord'],
  ['an empty name', stringifyBackup({ products: [{ ...PRODUCT, name: '' }] }), 'invalidRecord'],
  [
    'a date that does not exist',
    stringifyBackup({ journalEntries: [{ ...ENTRY, date: '2027-02-30' }] }),
    'invalidRecord',
  ],
  [
    'two entries for one date',
    stringifyBackup({ journalEntries: [ENTRY, { ...ENTRY, id: 'other' }] }),
    'duplicateDate',
  ],
  [
    'two entries with one id',
    stringifyBackup({ journalEntries: [ENTRY, { ...ENTRY, date: '2027-01-01' }] }),
    'duplicateId',
  ],
  ['two products with one id', stringifyBackup({ products: [PRODUCT, PRODUCT] }), 'duplicateId'],
  [
    'a product that is also deleted',
    stringifyBackup({ deletedProducts: [PRODUCT] }),
    'duplicateId',
  ],
])('%s is refused', (_description, text, reason) => {
  expect(parseText(text)).toMatchObject({ status: 'refused', reason });
});

test.each([
  ['journalEntries.0.rating', { journalEntries: [{ ...ENTRY, rating: 6 }] }],
  [
    'settings.lastBackupAt',
    { settings: { ...backup.settings, lastBackupAt: '2027-01-10T09:30:00+01' } },
  ],
  [ENTRY.date, { journalEntries: [ENTRY, ENTRY] }],
  [PRODUCT.id, { products: [PRODUCT, PRODUCT] }],
])('a refusal names %s', (detail, fields) => {
  expect(parseText(stringifyBackup(fields))).toMatchObject({ status: 'refused', detail });
});

test.each(['latin1', 'utf16le'] as const)('a backup re-saved as %s is refused', (encoding) => {
  expect(parseBackup(Buffer.from(TEXT, encoding))).toEqual({
    status: 'refused',
    reason: 'notUtf8',
  });
});

test('brackets inside a note do not count as nesting', () => {
  const journalEntries = [{ ...ENTRY, note: `\\"${'[{'.repeat(100)}` }];

  expect(parseText(stringifyBackup({ journalEntries })).status).toBe('valid');
});

test('the densest backup within the size limit is within the container limit', () => {
  const minimalEntry = { id: 'a', date: '2027-01-01', rating: 1, concerns: [], productIds: [] };
  const containersPerEntry = 3;
  const maxEntryCount = MAX_BACKUP_BYTE_COUNT / JSON.stringify(minimalEntry).length;

  expect(maxEntryCount * containersPerEntry).toBeLessThan(MAX_CONTAINER_COUNT);
});

test('every truncation of a backup is refused', () => {
  const bytes = new TextEncoder().encode(TEXT);

  for (let byteCount = 0; byteCount < bytes.length; byteCount += 1) {
    expect(parseBackup(bytes.subarray(0, byteCount)).status).toBe('refused');
  }
});

test('arbitrary JSON in place of the settings is refused without an exception', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (settings) => {
      expect(parseText(stringifyBackup({ settings })).status).toBe('refused');
    }),
  );
});
