import { timeGrammarProcessor } from './time-grammar';

it.each([
  ['Se oculta a las 9:30 a.m.. Anota el PIN.', 'Se oculta a las 9:30 a.m. Anota el PIN.'],
  ['Terminó a las 1:05 p.m.', 'Terminó a la 1:05 p.m.'],
  ['Terminó a las 11:05 a.m.', 'Terminó a las 11:05 a.m.'],
  ['It hides at 9:30 AM.', 'It hides at 9:30 AM.'],
])('renders "%s" as "%s"', (text, expected) => {
  expect(timeGrammarProcessor.process(text)).toBe(expected);
});
