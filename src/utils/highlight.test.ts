import { splitAtMatches, trimToFirstMatch } from './highlight';

function markMatches(segments) {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

test.each([
  ['Café Nord', 'cafe', '[Café] Nord'],
  ['Brass pendants are late', 'late pend', 'Brass [pend]ants are [late]'],
  ['Alder, not Walder', 'alder', '[Alder], not Walder'],
  ['🎉 明日見積書を', '見積書', '🎉 明日[見積書]を'],
  ['INV-0118 (a.b)', '118 (a.', 'INV-0[118] [(a.]b)'],
])('%s with the query %s is marked as %s', (text, query, expected) => {
  expect(markMatches(splitAtMatches(text, query))).toBe(expected);
});

test('a long lead is cut at a word', () => {
  const segments = splitAtMatches(
    'The supplier says that the order for Alder ships today',
    'alder',
  );

  expect(markMatches(trimToFirstMatch(segments))).toBe('…that the order for [Alder] ships today');
});
