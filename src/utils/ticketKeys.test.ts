import { findTicketKeys } from './ticketKeys';

test.each([
  ['See CTL-12, then ctl-7 and CTL-12.', [12, 7]],
  ['UTF-8, INV-0118, XCTL-3, CTL-0 and CTL-4b', []],
  ['CTL-1 CTL-2 CTL-3 CTL-4', [1, 2, 3]],
])('%j names the tickets %j', (body, expectedNumbers) => {
  expect(findTicketKeys(body, [{ id: 'project', key: 'CTL' }]).map(({ number }) => number)).toEqual(
    expectedNumbers,
  );
});
