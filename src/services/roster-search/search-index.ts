import type { ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import type { Participant } from '@kinlatch/domain/entities/participant';
import { normaliseText } from '@kinlatch/domain/text';

/**
 * A space precedes each word and follows each phone, so that a word prefix or a phone suffix is one
 * native `includes` call. An engine without a JIT runs that far faster than a loop over characters.
 */
interface SearchEntry {
  participant: Participant;
  ownWords: string;
  /** `ownWords`, then the guardians' names and phones. */
  familyText: string;
}

export type SearchIndex = readonly SearchEntry[];

const NAME_JOINER_PATTERN = /['’‐‑–-]/;
const PHONE_QUERY_PATTERN = /^[\s()+./-]*\d[\d\s()+./-]*$/;
const PHONE_SUFFIX_LENGTH = 4;

// Roster documents keep their identity until they change, so a rebuild normalises only the changed ones.
const textByDocument = new WeakMap<object, string>();

function getCachedText<Document extends object>(
  document: Document,
  buildText: (source: Document) => string,
): string {
  let text = textByDocument.get(document);
  if (text === undefined) {
    text = buildText(document);
    textByDocument.set(document, text);
  }
  return text;
}

/** "O’Brien-Lee" is indexed as "obrienlee", and as "o", "brien" and "lee". */
function buildWords(name: string): string {
  const parts = name.split(NAME_JOINER_PATTERN);
  return ` ${normaliseText(parts.length > 1 ? `${name} ${parts.join(' ')}` : name)}`;
}

/** A last name of several words is also indexed as one, so that "delacruz" finds "de la Cruz". */
function buildOwnWords({ firstName, lastName }: Participant): string {
  const joinedLastName = lastName.includes(' ') ? lastName.replace(/ /g, '') : '';
  return buildWords(`${firstName} ${lastName} ${joinedLastName}`);
}

function buildGuardianText({ guardians }: ParticipantContacts): string {
  return guardians.map(({ name, phone }) => `${buildWords(name)} ${phone} `).join('');
}

export function buildSearchIndex(
  participants: readonly Participant[],
  contactsById: Record<string, ParticipantContacts>,
): SearchIndex {
  return participants.map(participant => {
    const contacts = contactsById[participant.id];
    const ownWords = getCachedText(participant, buildOwnWords);
    const guardianText = contacts ? getCachedText(contacts, buildGuardianText) : '';
    return { participant, ownWords, familyText: ownWords + guardianText };
  });
}

function rankMatches(
  matches: SearchIndex,
  isPreferred: (entry: SearchEntry) => boolean,
): Participant[] {
  const preferred: Participant[] = [];
  const others: Participant[] = [];
  matches.forEach(entry => (isPreferred(entry) ? preferred : others).push(entry.participant));
  return preferred.concat(others);
}

function searchPhones(index: SearchIndex, query: string): Participant[] {
  const typedDigits = query.replace(/\D/g, '');
  // E.164 omits the zeros that start a national or an international dialling prefix.
  const digits =
    typedDigits.length > PHONE_SUFFIX_LENGTH ? typedDigits.replace(/^00?/, '') : typedDigits;
  const suffix = `${digits} `;
  return rankMatches(
    index.filter(({ familyText }) => familyText.includes(digits)),
    ({ familyText }) => familyText.includes(suffix),
  );
}

/**
 * Finds participants by the start of each word of their own or a guardian's name, or by a guardian's
 * phone digits. Matches of their own name, or of a phone's last digits, come first.
 */
export function searchRoster(index: SearchIndex, query: string): Participant[] {
  if (PHONE_QUERY_PATTERN.test(query)) {
    return searchPhones(index, query);
  }
  const terms = normaliseText(query)
    .split(' ')
    .map(word => (/^\d+$/.test(word) ? word : ` ${word}`));
  const matches = terms.reduce(
    (entries, term) => entries.filter(({ familyText }) => familyText.includes(term)),
    index,
  );
  return rankMatches(matches, ({ ownWords }) => terms.every(term => ownWords.includes(term)));
}
