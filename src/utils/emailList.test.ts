import { parseEmailList } from './emailList';

test.each([
  'ines@a.example, kofi@b.example',
  ' ines@a.example;kofi@b.example; ',
  'ines@a.example\n\nkofi@b.example',
  'Inès Roy <ines@a.example>, "Mensah, Kofi" <kofi@b.example>',
  'ines@a.example Kofi Mensah <kofi@b.example>',
])('reads two addresses from %j', (text) => {
  expect(parseEmailList(text)).toEqual(['ines@a.example', 'kofi@b.example']);
});

test('keeps a word that is no address, so that the form can name it', () => {
  expect(parseEmailList('ines@a.example, kofi')).toEqual(['ines@a.example', 'kofi']);
});
