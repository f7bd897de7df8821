import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { getEmulatorProjectUrl } from '../backend/emulator-admin';

// The emulator runs a query without its index, but reports the indexes that production would need.

const REPORT_DIRECTORY = 'build/index-reports';

interface FieldMode {
  order?: string;
  arrayConfig?: string;
}

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: (FieldMode & { fieldPath: string })[];
}

interface IndexFile {
  indexes: Index[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: (FieldMode & { queryScope: string })[];
  }[];
}

interface UsageReport {
  reports?: { index: Omit<Index, 'collectionGroup'> & { name: string } }[];
}

function describeIndex({ collectionGroup, queryScope, fields }: Index): string {
  const fieldNames = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(field => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
  return `${collectionGroup} (${queryScope}): ${fieldNames.join(', ')}`;
}

function listDeclaredIndexes(): string[] {
  const { indexes, fieldOverrides } = JSON.parse(
    readFileSync('firestore.indexes.json', 'utf8'),
  ) as IndexFile;
  const singleFieldIndexes = fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes: modes }) =>
      modes.map(({ queryScope, ...mode }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, ...mode }],
      })),
  );
  return [...indexes, ...singleFieldIndexes].map(describeIndex);
}

export function clearIndexReports(): void {
  rmSync(REPORT_DIRECTORY, { recursive: true, force: true });
}

export async function saveIndexReport(projectId: string): Promise<void> {
  const response = await fetch(
    `${getEmulatorProjectUrl(projectId)}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  const { reports = [] } = (await response.json()) as UsageReport;
  const descriptions = reports.map(({ index }) =>
    describeIndex({ ...index, collectionGroup: index.name.split('/').at(-3) ?? '' }),
  );
  mkdirSync(REPORT_DIRECTORY, { recursive: true });
  writeFileSync(`${REPORT_DIRECTORY}/${projectId}.txt`, descriptions.join('\n'));
}

/** The indexes in the saved reports that firestore.indexes.json does not declare. */
export function listMissingIndexes(): string[] {
  const declared = listDeclaredIndexes();
  const used = readdirSync(REPORT_DIRECTORY).flatMap(fileName =>
    readFileSync(`${REPORT_DIRECTORY}/${fileName}`, 'utf8').split('\n'),
  );
  return [...new Set(used)].filter(index => index !== '' && !declared.includes(index)).sort();
}
