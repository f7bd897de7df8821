import { inspect } from 'node:util';
import { ACTION_NAMES, contracts } from '@kinlatch/domain/actions';
import fc from 'fast-check';
import { arrangeActionCase } from '../../dev/factories/action-cases/action-cases';
import { RefusalError } from '../../functions/src/actions/refusal-error';
import { createI18n } from '../../src/i18n/create-i18n';
import { getErrorText } from '../../src/i18n/error-text';
import { createTestOrganisation } from '../support/backend';

const SEED = 20270110;

/** A variant that passes the schema costs a transaction, so each action gets a sample of those. */
const HANDLED_VARIANT_COUNT = 5;

const MALFORMED_VALUES = [
  ...[undefined, null, true, {}, [], [null], JSON.parse('{"__proto__":{"role":"admin"}}')],
  ...[0, -1, 0.5, NaN, Number.MAX_SAFE_INTEGER, Date.UTC(2100, 0)],
  ...['', ' ', 'constructor', '__proto__', '..', 'a/b', 'constructor_constructor'],
  ...['\ud83d', 'Mia\udc00', 'Mia\u0000', '{{name}} $t(common.signInEmail.body)'],
  ...['0000-01-01', '1900-01-01', '2027-02-29', '2199-12-31', '9999-12-31'],
  ...['Europe_London', 'Factory'],
  'x'.repeat(1_100_000),
  Array(20_000).fill('constructor'),
];

const translators = ['en', 'es'].map(language => createI18n(language).t);

/** Every copy of `original` in which it, or one of its parts at any depth, is malformed. */
function listVariants(original, path = 'input') {
  const parts = typeof original === 'object' && original !== null ? Object.entries(original) : [];
  const partVariants = parts.flatMap(([key, part]) =>
    listVariants(part, `${path}.${key}`).map(variant => ({
      ...variant,
      input: Object.assign(Array.isArray(original) ? [] : {}, original, { [key]: variant.input }),
    })),
  );
  return [...MALFORMED_VALUES.map(value => ({ path, value, input: value })), ...partVariants];
}

/** Returns null for a success, and for a refusal that the app puts into words in every language. */
async function findDefect(request) {
  try {
    await request;
    return null;
  } catch (error) {
    if (!(error instanceof RefusalError)) {
      return `threw ${String(error).slice(0, 200)}`;
    }
    const hasWords = translators.every(t => {
      const text = getErrorText(t, error.details);
      return text !== t('common.unknownError') && !text.includes('{{');
    });
    return hasWords ? null : `has no words for ${error.reasonCode}`;
  }
}

async function listDefects(variants, sendRequest) {
  const defects = [];
  for (const { path, value, input } of variants) {
    const defect = await findDefect(sendRequest(input));
    if (defect !== null) {
      defects.push(`${path} = ${inspect(value).slice(0, 40)} ${defect}`);
    }
  }
  return defects;
}

it.each(ACTION_NAMES)('%s accepts or refuses each malformed input', async action => {
  const { caller, input } = await arrangeActionCase(await createTestOrganisation(), action);
  const schema = contracts[action].input;
  // Parsing adds the optional fields that the case leaves out.
  const variants = listVariants(schema.parse(input));
  const handled = variants.filter(variant => schema.safeParse(variant.input ?? {}).success);
  const sampleSize = Math.min(handled.length, HANDLED_VARIANT_COUNT);
  const [sample] = fc.sample(
    fc.shuffledSubarray(handled, { minLength: sampleSize, maxLength: sampleSize }),
    { seed: SEED, numRuns: 1 },
  );
  const rejected = variants.filter(variant => !handled.includes(variant));

  const defects = await listDefects([...rejected, ...sample], sent => caller.call(action, sent));

  expect(defects).toEqual([]);
});

it('accepts or refuses each malformed request envelope', async () => {
  const { caller, input } = await arrangeActionCase(await createTestOrganisation(), 'saveGroup');
  const variants = ['action', 'orgId', 'requestId', 'deviceId'].flatMap(path =>
    MALFORMED_VALUES.map(value => ({ path, value, input: { [path]: value } })),
  );

  const defects = await listDefects(variants, fields => caller.call('saveGroup', input, fields));

  expect(defects).toEqual([]);
});
