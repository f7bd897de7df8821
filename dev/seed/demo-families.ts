import type { HairStyle } from './portraits';

export type DemoChild = [
  firstName: string,
  ageYears: number,
  hairStyle: HairStyle,
  allergies?: string[],
];

export interface DemoFamily {
  lastName: string;
  guardian: [firstName: string, relation: 'Mother' | 'Father'];
  children: DemoChild[];
}

export const CHURCH_FAMILIES: DemoFamily[] = [
  { lastName: 'Adeyemi', guardian: ['Funke', 'Mother'], children: [['Zoë', 8, 'curly']] },
  { lastName: 'Berg', guardian: ['Erik', 'Father'], children: [['Noah', 5, 'short']] },
  { lastName: 'Rivers', guardian: ['Claire', 'Mother'], children: [['Ivy', 5, 'buns']] },
  { lastName: 'Tanaka', guardian: ['Yumi', 'Mother'], children: [['Kai', 6, 'short']] },
  { lastName: 'Nair', guardian: ['Anil', 'Father'], children: [['Priya', 9, 'long']] },
  {
    lastName: 'Núñez',
    guardian: ['Marta', 'Mother'],
    children: [['Inés', 5, 'long', ['tree nuts']]],
  },
  {
    lastName: 'O’Brien',
    guardian: ['Sean', 'Father'],
    children: [
      ['Finn', 7, 'short'],
      ['Maeve', 2, 'buns'],
    ],
  },
  {
    lastName: 'Lund',
    guardian: ['Karin', 'Mother'],
    children: [
      ['Eva', 5, 'long', ['egg']],
      ['Elsa', 5, 'buns'],
    ],
  },
  {
    lastName: 'Bell',
    guardian: ['Dana', 'Mother'],
    children: [
      ['Micah', 8, 'curly'],
      ['Naomi', 4, 'buns'],
      ['Eli', 1, 'short'],
    ],
  },
  {
    lastName: 'Chen',
    guardian: ['Wei', 'Father'],
    children: [
      ['Lily', 7, 'long'],
      ['Owen', 3, 'short', ['milk']],
    ],
  },
  { lastName: 'Haddad', guardian: ['Layla', 'Mother'], children: [['Amir', 9, 'curly']] },
  {
    lastName: 'Kowalski',
    guardian: ['Piotr', 'Father'],
    children: [
      ['Hanna', 6, 'long'],
      ['Jan', 2, 'short'],
    ],
  },
  {
    lastName: 'Moretti',
    guardian: ['Giulia', 'Mother'],
    children: [['Luca', 6, 'short', ['bee stings']]],
  },
  { lastName: 'Park', guardian: ['Jin', 'Father'], children: [['Hana', 4, 'long']] },
  {
    lastName: 'Johnson',
    guardian: ['Tasha', 'Mother'],
    children: [
      ['Caleb', 10, 'short'],
      ['Aaliyah', 7, 'buns'],
    ],
  },
  { lastName: 'Dubois', guardian: ['Camille', 'Mother'], children: [['Théo', 3, 'curly']] },
  {
    lastName: 'Singh',
    guardian: ['Meera', 'Mother'],
    children: [
      ['Arjun', 8, 'short'],
      ['Diya', 1, 'buns'],
    ],
  },
  {
    lastName: 'Carter',
    guardian: ['Will', 'Father'],
    children: [
      ['Ben', 2, 'short'],
      ['Ada', 6, 'long'],
    ],
  },
  { lastName: 'Nguyen', guardian: ['Linh', 'Mother'], children: [['Mai', 9, 'long']] },
  {
    lastName: 'Featherstonehaugh-Montgomery de la Cruz Villanueva',
    guardian: ['Alexandrina', 'Mother'],
    children: [['Wilhelmina Josephine', 7, 'long', ['gluten']]],
  },
];

export const DAYCARE_FAMILIES: DemoFamily[] = [
  {
    lastName: 'Brooks',
    guardian: ['Erin', 'Mother'],
    children: [
      ['Hazel', 3, 'buns'],
      ['Milo', 1, 'short'],
    ],
  },
  {
    lastName: 'Diaz',
    guardian: ['Mateo', 'Father'],
    children: [['Luna', 2, 'long', ['strawberries']]],
  },
  { lastName: 'Evans', guardian: ['Beth', 'Mother'], children: [['Oscar', 4, 'short']] },
  { lastName: 'Farah', guardian: ['Amina', 'Mother'], children: [['Yusuf', 3, 'curly']] },
  {
    lastName: 'Gold',
    guardian: ['Josh', 'Father'],
    children: [
      ['Ruby', 4, 'long'],
      ['Asher', 2, 'curly'],
    ],
  },
  { lastName: 'Ito', guardian: ['Keiko', 'Mother'], children: [['Ren', 1, 'short']] },
  { lastName: 'Murphy', guardian: ['Aoife', 'Mother'], children: [['Cora', 3, 'buns']] },
  { lastName: 'Osei', guardian: ['Kwame', 'Father'], children: [['Abena', 4, 'buns']] },
];
