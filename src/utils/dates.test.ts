import { runInThisContext } from 'node:vm';

import { formatIsoDate, formatShortDate } from './dates';

// Jest gives a test a copy of `process.env`, and only the original sets the time zone.
const processEnvironment = runInThisContext('process.env');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => {
  processEnvironment.TZ = originalTimeZone;
});

test('a due date picked in Jakarta shows the same day in São Paulo', () => {
  processEnvironment.TZ = 'Asia/Jakarta';
  const dueDate = formatIsoDate(new Date('2027-03-12T00:30:00+07:00'));

  processEnvironment.TZ = 'America/Sao_Paulo';

  expect(formatShortDate(dueDate)).toMatch(/^12 Mar/);
});
