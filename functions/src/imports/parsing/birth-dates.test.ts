import { inferDateOrder, parseBirthDate } from './birth-dates';

const TODAY = '2027-01-10';

describe('parseBirthDate', () => {
  it.each([
    '2021-03-14',
    '2021/3/14',
    '20210314',
    '2021-03-14T00:00:00Z',
    '3/14/2021 12:00 AM',
    '3/14/21',
    '14.03.2021',
    '14-Mar-21',
    'Sunday, March 14th, 2021',
    '14 de marzo de 2021',
  ])('reads %s', text => {
    expect(parseBirthDate(text, 'monthFirst', TODAY)).toBe('2021-03-14');
  });

  it.each([
    '',
    '5/4',
    'March 2021',
    '2021',
    '2/30/2021',
    '2023-02-29',
    '44269',
    '1/2/3',
    'unknown',
  ])('invents no date for "%s"', text => {
    expect(parseBirthDate(text, 'monthFirst', TODAY)).toBeNull();
  });

  it('lets a month name override the order', () => {
    expect(parseBirthDate('May 4, 2021', 'dayFirst', TODAY)).toBe('2021-05-04');
  });
});

describe('inferDateOrder', () => {
  it.each([
    [['3/14/2021', '5/4/2021'], 'monthFirst'],
    [['14/3/2021', '5/4/2021'], 'dayFirst'],
    [['2021-03-14', '5/4/2021'], null],
    [['3/14/2021', '14/3/2021', '5/4/2021'], null],
  ])('infers from %j the order %s', (texts, expectedOrder) => {
    expect(inferDateOrder(texts, TODAY).dateOrder).toBe(expectedOrder);
  });
});
