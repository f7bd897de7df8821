import type { AuditEntry } from '@kinlatch/domain/entities/audit-entry';
import type { Formatters } from '../../hooks/useFormatters';
import { en } from '../../i18n/locales/en';
import type { TextKey, Translate } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { flattenSnapshot } from './audit-fields';

const NAME_DELIMITER = '\n';

/** From most to least specific, such as `dutyConfirmed`, `dutyUpdated` and `duty`. */
function listVariants({ entityType, before, after }: AuditEntry): string[] {
  const { status } = flattenSnapshot(after);
  const suffixes = [
    typeof status === 'string' &&
      status !== flattenSnapshot(before).status &&
      status.charAt(0).toUpperCase() + status.slice(1),
    before === null && after !== null && 'Created',
    before !== null && (after === null ? 'Deleted' : 'Updated'),
    '',
  ];
  return suffixes.filter(suffix => suffix !== false).map(suffix => entityType + suffix);
}

/** An action words its main effect under `sentences`. Its side effects use the general wording under `changes`. */
function getSentenceKey(entry: AuditEntry): TextKey {
  const sentencesByAction: Record<string, object | undefined> = en.audit.sentences;
  const variants = listVariants(entry);
  const ownVariant = variants.find(variant => variant in (sentencesByAction[entry.action] ?? {}));
  if (ownVariant !== undefined) {
    return `audit.sentences.${entry.action}.${ownVariant}` as TextKey;
  }
  return `audit.changes.${variants.find(variant => variant in en.audit.changes) ?? 'other'}` as TextKey;
}

function markName(name: string): string {
  return NAME_DELIMITER + name.replace(/\s+/g, ' ') + NAME_DELIMITER;
}

/** The entry as a sentence, split so that the parts at odd indexes are names. */
export function getSentenceParts(t: Translate, entry: AuditEntry): string[] {
  return t(getSentenceKey(entry), {
    actor: markName(entry.actorName),
    name: markName(entry.entityName || t('audit.erasedName')),
    collector: markName(String(flattenSnapshot(entry.after).releasedToName ?? '')),
  }).split(NAME_DELIMITER);
}

/** The participant and event that the sentence leaves out, and the day that tells the events of a series apart. */
export function getContextText(
  t: Translate,
  { before, after, entityName, entityType }: AuditEntry,
  { formatInstant }: Pick<Formatters, 'formatInstant'>,
): string {
  const { participantName, eventName, startsAt, eventStartsAt } = flattenSnapshot(after ?? before);
  const start = entityType === 'duty' ? eventStartsAt : startsAt;
  return joinDetails(
    ...[participantName, eventName]
      .filter(name => typeof name === 'string')
      .filter(name => !entityName.includes(name)),
    typeof start === 'number' && t('audit.eventDay', { date: formatInstant(start, 'shortDate') }),
  );
}
