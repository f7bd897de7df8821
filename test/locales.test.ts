import { en as serverEnglish } from '../functions/src/i18n/locales/en';
import { es as serverSpanish } from '../functions/src/i18n/locales/es';
import { en as appEnglish } from '../src/i18n/locales/en';
import { es as appSpanish } from '../src/i18n/locales/es';

function listEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

const listKeys = tree =>
  listEntries(tree)
    .map(([key]) => key)
    .sort();

function getParametersByKey(tree) {
  const listParameters = text => [...new Set(text.match(/\{\{(?!count)\w+\}\}/g))].sort();
  return Object.fromEntries(listEntries(tree).map(([key, text]) => [key, listParameters(text)]));
}

describe.each([
  ['app', appEnglish, appSpanish],
  ['functions', serverEnglish, serverSpanish],
])('the %s locales', (_name, english, spanish) => {
  it('have the same keys', () => {
    expect(listKeys(spanish)).toEqual(listKeys(english));
  });

  it('use the same parameters for each key', () => {
    expect(getParametersByKey(spanish)).toEqual(getParametersByKey(english));
  });
});
