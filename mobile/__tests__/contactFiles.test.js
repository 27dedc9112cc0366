import {buildPickedFile} from './support/pickedFiles';
import {buildClientRows} from '../src/import/clientRows';
import {suggestMapping} from '../src/import/columnMapping';
import {readContactFile} from '../src/import/contactFile';

const ANA = {firstName: 'Ana', lastName: 'Silva', email: 'ana@example.com', phone: '2025550123'};

const readRows = async (lines, encoding) => {
  const table = await readContactFile(buildPickedFile(lines.join('\r\n'), encoding));
  return buildClientRows(table, suggestMapping(table.headers));
};

test.each([
  {
    source: 'Google Contacts',
    lines: [
      'First Name,Last Name,Phonetic First Name,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value',
      'Ana,Silva,Ah-na,* Home,ana@example.com ::: work@example.com,Home,2025550123 ::: 2025550199',
    ],
  },
  {
    source: 'older Google Contacts',
    encoding: 'utf16le',
    lines: [
      '\uFEFFName,Given Name,Family Name,E-mail 1 - Value,Phone 1 - Type,Phone 1 - Value,Phone 2 - Type,Phone 2 - Value',
      'Ana Silva,Ana,Silva,ana@example.com,Work,2025550199,Mobile,2025550123',
    ],
  },
  {
    source: 'Outlook',
    lines: [
      'First Name,Last Name,E-mail Type,E-mail Address,Primary Phone,Home Phone,Mobile Phone',
      'Ana,Silva,SMTP,ana@example.com,2025550198,2025550199,2025550123',
    ],
  },
  {source: 'Acuity', lines: ['First Name,Last Name,Phone,Email', "Ana,Silva,'2025550123,ana@example.com"]},
  {
    source: 'Fresha',
    lines: ['First Name,Last Name,Full Name,Mobile Number,Email', ',,Ana Silva,2025550123,ana@example.com'],
  },
  {
    source: 'Mindbody',
    lines: [
      'Mailing List',
      'Printed June 7, 2027',
      '',
      'Client Name,Email,Mobile Phone,Home Phone',
      '"Silva, Ana",ana@example.com,---,2025550123',
      'Total clients: 1,,,',
    ],
  },
  {
    source: 'Jane',
    lines: [
      'First Name,Last Name,Family Doctor Email,Emergency Contact Phone,Email,Home Phone',
      'Ana,Silva,doctor@example.com,2025550199,ana@example.com,2025550123',
    ],
  },
  {
    source: 'Excel with semicolons',
    lines: ['First Name ; Last Name;;Email;Phone;', ' Ana ; Silva ;1,5;ana@example.com ;2025550123;'],
  },
  {
    source: 'Excel with tabs',
    lines: ['Clients', 'First\tLast\tEmail\tCell', 'Ana\tSilva\tana@example.com\t2025550123'],
  },
])('maps the columns of $source', async ({lines, encoding}) => {
  expect(await readRows(lines, encoding)).toMatchObject([ANA]);
});

test('never reads a fax number as the phone', async () => {
  const rows = await readRows(['Name,Home Fax,Phone 1 - Label,Phone 1 - Value', 'Ana,2025550123,Work Fax,2025550199']);

  expect(rows).toMatchObject([{phone: ''}]);
});

test("reads Square's Memo column as notes", async () => {
  expect(await readRows(['First Name,Memo', 'Ana,Runner'])).toMatchObject([{notes: 'Runner'}]);
});

test('decodes Windows-1252', async () => {
  const rows = await readRows(['First Name;Last Name;Email', 'Ren\xe9e;O\x92Neil;renee@example.com'], 'latin1');

  expect(rows).toMatchObject([{firstName: 'Renée', lastName: 'O’Neil'}]);
});

test('decodes Windows-1252 whose names resemble Polish text', async () => {
  const rows = await readRows(['Name,Surname', 'Ewa,Kowalski', 'Jan,Wisniewski', 'Ana,Mu\xf1oz'], 'latin1');

  expect(rows[2].lastName).toBe('Muñoz');
});

test('decodes UTF-8 with a single accent among English text', async () => {
  const rows = await readRows([
    'First Name,Notes',
    'José,Tension in the neck and in the back of the thighs after running and sitting',
  ]);

  expect(rows).toMatchObject([{firstName: 'José'}]);
});

test.each([
  ['Mac Roman', buildPickedFile('Name,Email\nRen\x8ee Lee,renee@example.com', 'latin1'), ['RenŽe']],
  ['Windows-1250', buildPickedFile('Name,Email\nMicha\xb3 Lis,michal@example.com', 'latin1'), ['Micha³']],
  ['UTF-8', buildPickedFile('Name,Email\nMichał Lis,michal@example.com'), []],
  ['ASCII', buildPickedFile('Name,Email\nAna Silva,ana@example.com'), []],
])('lists the uncertain words of a file in %s', async (_, file, expectedWords) => {
  expect((await readContactFile(file)).uncertainWords).toEqual(expectedWords);
});

test('counts blank lines and line breaks in cells in the line number', async () => {
  const rows = await readRows(['Name,Notes', 'Ana,"Runner.', 'Likes quiet."', '', 'Ben,']);

  expect(rows).toMatchObject([{lineNumber: 2, notes: 'Runner.\nLikes quiet.'}, {lineNumber: 5}]);
});

test('keeps the first row of a file without a header', async () => {
  expect(await readRows(['Ana,ana@example.com', 'Ben,ben@example.com'])).toHaveLength(2);
});

test('names the line of an unclosed quotation mark', async () => {
  await expect(readRows(['Name,Notes', 'Ana,"Runner', 'Ben,'])).rejects.toMatchObject({
    userText: expect.stringMatching(/^Line 2:/),
  });
});

test.each([
  ['spreadsheet', buildPickedFile('PK\x03\x04')],
  ['vcard', buildPickedFile('BEGIN:VCARD\nFN:Ana Silva\nEND:VCARD')],
  ['binary', buildPickedFile('%PDF-1.7')],
  ['encoding', buildPickedFile(Buffer.concat([Buffer.from('Zoë\n'.repeat(20)), Buffer.from('Zoë Lee', 'latin1')]))],
  // "Мария" in Windows-1251.
  ['encoding', buildPickedFile('Name,Email\n\xcc\xe0\xf0\xe8\xff,maria@example.com', 'latin1')],
  ['empty', buildPickedFile('')],
  ['too_large', {...buildPickedFile(''), byteCount: 11_000_000}],
  ['too_many_rows', buildPickedFile(`Name,Email${'\nA,'.repeat(5001)}`)],
])('refuses a file with the code %s', async (code, file) => {
  await expect(readContactFile(file)).rejects.toMatchObject({code});
});
