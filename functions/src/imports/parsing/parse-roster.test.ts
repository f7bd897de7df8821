import { parseRoster } from './parse-roster';

const HEADER =
  'First name,Last name,Birth date,Group,Allergies,Guardian name,Guardian email,Guardian phone';
const CLEAN_FILE = `${HEADER}
Zoë,Peña,2020-09-23,Robins,"milk, kiwi",Lucía Peña,lucia@example.org,+13125550101
Theo,D'Arcy,2018-07-03,Owls,,Hugh D'Arcy,hugh@example.org,+13125550102`;
const HOUSEHOLD_HEADER = 'First Name,Last Name,Birth Date,Family ID,Family Role,Cell Phone';

function parseFile(content, input = {}) {
  const fileBase64 = Buffer.from(content).toString('base64');
  return parseRoster(
    { fileBase64, fields: null, dateOrder: null, language: null, ...input },
    { today: '2027-01-10', countryCode: 'US', groupKeys: new Set() },
  );
}

const listChildren = (content, input) => parseFile(content, input).rows.map(({ child }) => child);
const parseLine = line => parseFile(`${HEADER}\n${line}`).rows[0];

function expectFileRefusal(content, details) {
  expect(() => parseFile(content)).toThrow(expect.objectContaining({ details }));
}

describe('file formats', () => {
  it('reads every column of a plain file', () => {
    expect(listChildren(CLEAN_FILE)[0]).toMatchObject({
      firstName: 'Zoë',
      lastName: 'Peña',
      birthDate: '2020-09-23',
      groupNames: ['Robins'],
      allergies: ['milk', 'kiwi'],
      guardians: [{ name: 'Lucía Peña', email: 'lucia@example.org', phone: '+13125550101' }],
    });
  });

  it('reads a US Excel export with a byte-order mark, a title, blank rows and local phones', () => {
    const lines = [
      '\ufeffAutumn list,,,,,,,',
      ',,,,,,,',
      HEADER.toUpperCase().replaceAll(',', ' ,'),
      'Zoë,Peña,9/23/2020,Robins,"milk, kiwi",Lucía Peña,lucia@example.org,(312) 555-0101',
      "Theo,D'Arcy,7/3/2018,Owls,,Hugh D'Arcy,hugh@example.org,(312) 555-0102",
      ',,,,,,,',
    ];
    expect(listChildren(lines.join('\r\n'))).toEqual(listChildren(CLEAN_FILE));
  });

  it('reads a European Excel export with semicolons and day-first dates', () => {
    const lines = [
      HEADER.replaceAll(',', ';'),
      'Zoë;Peña;23.09.2020;Robins;milk, kiwi;Lucía Peña;lucia@example.org;+13125550101',
      "Theo;D'Arcy;03.07.2018;Owls;;Hugh D'Arcy;hugh@example.org;+13125550102",
    ];
    expect(listChildren(lines.join('\r\n'))).toEqual(listChildren(CLEAN_FILE));
  });

  it('removes control characters from cells', () => {
    expect(listChildren(CLEAN_FILE.replace('Zoë', 'Zoë\0'))).toEqual(listChildren(CLEAN_FILE));
  });

  it('keeps the first row of a file without a header', () => {
    const fields = ['firstName', 'lastName', 'birthDate'];
    expect(listChildren('Zoë,Peña,2020-09-23\nTheo,Hart,2018-07-03', { fields })).toHaveLength(2);
  });

  it('returns no rows while a required column is unmatched', () => {
    expect(parseFile('Vorname,Nachname,Geboren\nZoë,Peña,2020-09-23').rows).toBeNull();
  });

  it('asks for the order when every date reads both ways', () => {
    expect(parseFile(`${HEADER}\nTheo,Hart,03/07/2018`)).toMatchObject({
      rows: null,
      ambiguousDate: { text: '03/07/2018', monthFirst: '2018-03-07', dayFirst: '2018-07-03' },
    });
  });
});

describe('file refusals', () => {
  it.each([
    ['file_not_utf8', Buffer.from(CLEAN_FILE, 'latin1')],
    ['file_empty', HEADER],
    ['file_too_large', Buffer.alloc(5 * 1024 * 1024 + 1, 'a')],
    ['too_many_rows', `Name,DOB${'\nTheo Hart,2018-07-03'.repeat(10_001)}`],
    ['too_many_columns', 'a,'.repeat(301)],
  ])('returns %s', (reasonCode, content) => {
    expectFileRefusal(content, { reasonCode });
  });

  it('names the row of an unclosed quote', () => {
    const content = CLEAN_FILE.replace('kiwi"', 'kiwi');
    expectFileRefusal(content, { reasonCode: 'file_malformed', rowNumber: 2 });
  });
});

describe('rows', () => {
  it.each([
    [',Hart,2018-07-03', 'missing_name'],
    ['Theo,Hart,2027-01-11', 'future_birth_date'],
    ['Theo,Hart,1985-07-03', 'adult_birth_date'],
    ['Theo,Hart,2018-07-03,Owls,milk,kiwi,Hugh,hugh@example.org,3125550102', 'extra_cells'],
  ])('skips %s with %s', (line, code) => {
    const { child, notices } = parseLine(line);
    expect({ child, notices }).toMatchObject({ child: undefined, notices: [{ code }] });
  });

  it('numbers rows as a spreadsheet does', () => {
    const content = `Title\n\n${HEADER}\nZoë,Peña,2020-09-23,,"milk\nkiwi"\n\nTheo,Hart,`;
    expect(parseFile(content).rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
  });

  it.each(['555-0102', '3.12555E+09'])('reports the unusable phone %s', value => {
    expect(parseLine(`Theo,Hart,2018-07-03,,,Hugh Hart,,${value}`)).toMatchObject({
      child: { guardians: [] },
      notices: [{ code: 'invalid_phone', name: 'Hugh Hart', value }],
    });
  });

  it.each([
    ['None', [], false],
    ['N/A', [], false],
    ['Yes', [], true],
    ['no nuts', ['no nuts'], true],
    ['"nuts (cashew, pecan); egg"', ['nuts (cashew / pecan)', 'egg'], true],
  ])('reads the allergy cell %s', (cell, allergies, hasMedicalFlag) => {
    expect(parseLine(`Theo,Hart,2018-07-03,,${cell}`).child).toMatchObject({
      allergies,
      hasMedicalFlag,
    });
  });

  it('moves allergy text over 60 characters into the notes, with a notice', () => {
    const text = 'Severe reaction to bee stings and needs the auto-injector from his bag at once';
    expect(parseLine(`Theo,Hart,2018-07-03,,${text}`)).toMatchObject({
      child: { hasMedicalFlag: true, medicalNotes: `Allergies: ${text}` },
      notices: [{ code: 'allergies_in_notes' }],
    });
  });
});

describe('households', () => {
  it.each([
    ['a blank household id', 'Theo,Hart,2018-07-03,,Child,\nHugh,Hart,,,Spouse,3125550102'],
    ['the household id 0', 'Theo,Hart,2018-07-03,0,Child,\nHugh,Hart,,0,Spouse,3125550102'],
    [
      'a surname as household id',
      'Theo,Hart,2018-07-03,Hart,Child,\nHugh,Hart,,Hart,Spouse,3125550102',
    ],
    [
      'another role',
      'Theo,Hart,2018-07-03,7,Child,\nHugh,Hart,1980-01-01,7,Non Relative,3125550102',
    ],
    [
      'the age of a minor',
      'Theo,Hart,2018-07-03,7,Child,\nHugh,Hart,2012-01-01,7,Adult,3125550102',
    ],
  ])('proposes no guardian for a person with %s', (_description, lines) => {
    expect(listChildren(`${HOUSEHOLD_HEADER}\n${lines}`)[0].guardians).toEqual([]);
  });
});
