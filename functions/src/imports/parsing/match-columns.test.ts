import { matchColumns } from './match-columns';

const PERSON_FIELDS = [
  'firstName',
  'lastName',
  'birthDate',
  'householdId',
  'householdRole',
  'phone',
];

describe('matchColumns', () => {
  it.each([
    ['Planning Center', 'First Name,Last Name,Birthdate,Household ID,Child,Mobile Phone Number'],
    ['Breeze', 'First Name,Last Name,Birthdate,Family ID,Family Role,Mobile'],
    ['Breeze without Family ID', 'First Name,Last Name,Birthdate,Family,Family Role,Mobile'],
    ['ChurchCRM', 'First Name,Last Name,Birth Date,Family ID,Family Role,Cell Phone'],
  ])('matches the headers of %s', (_system, headers) => {
    expect(matchColumns(headers.split(','))).toEqual(PERSON_FIELDS);
  });

  it.each([
    [
      'first_name,last_name,birthdate,allergies',
      ['firstName', 'lastName', 'birthDate', 'allergies'],
    ],
    ['parent_1_first_name,parent_1_last_name', ['guardianName', 'guardianLastName']],
    ['Parent 2 mobile phone,Father’s e-mail', ['secondGuardianPhone', 'secondGuardianEmail']],
    ['Parent,Parent', ['guardianName', 'secondGuardianName']],
    ['Child,DOB (mm/dd/yyyy)', ['fullName', 'birthDate']],
    ['Name,Surname', ['firstName', 'lastName']],
    [
      'Nombre,Apellidos,Alergias,Teléfono del tutor',
      ['firstName', 'lastName', 'allergies', 'guardianPhone'],
    ],
    ['Family,Family ID,Family Role', [null, 'householdId', 'householdRole']],
    ['Food allergies,Drug allergies,Shirt size', ['allergies', 'allergies', null]],
  ])('matches %s', (headers, expectedFields) => {
    expect(matchColumns(headers.split(','))).toEqual(expectedFields);
  });
});
