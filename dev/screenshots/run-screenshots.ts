import { readdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import type { Language } from '@kinlatch/domain/entities/user';
import type { Browser } from 'playwright-core';
import { startCallableServer } from '../backend/callable-server';
import { createIsolatedBackend, loadSecurityRules } from '../backend/isolated-backend';
import { launchBrowser } from '../browser/launch-browser';
import { seedDemoData } from '../seed/seed-demo-data';
import { PREVIEW_URL } from '../settings';
import { ensurePreviewServices } from '../stack/dev-stack';
import { listMissingIndexes, saveIndexReport } from '../stack/index-check';
import { runCommand } from '../stack/processes';
import type { ScenarioTable } from './scenario';
import { ScreenshotSession, type VariantName, VARIANTS } from './screenshot-session';

/** Console errors that the browser or a scenario causes, not the app. */
const IGNORED_CONSOLE_ERRORS =
  /BackHandler is not supported|Failed to load resource|non-boolean attribute|simulated crash/;

const { values: flags, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    variants: { type: 'string', default: Object.keys(VARIANTS).join() },
    language: { type: 'string', default: 'en' },
  },
});

/** A filter is `area` or `area/scenario`. */
function isSelected(area: string, scenarioName?: string): boolean {
  const matchesFilter = ([filterArea, filterName]: string[]): boolean =>
    filterArea === area && (!filterName || !scenarioName || filterName === scenarioName);
  return filters.length === 0 || filters.some(filter => matchesFilter(filter.split('/')));
}

async function captureArea(browser: Browser, area: string): Promise<string[]> {
  const { scenarios } = (await import(`./scenarios/${area}.ts`)) as { scenarios: ScenarioTable };
  const defects = new Set<string>();
  const reportDefect = (description: string): void =>
    void defects.add(`${area}: ${description.slice(0, 600)}`);
  const outputDirectory = `screenshots/${area}`;
  const backend = createIsolatedBackend();
  const server = await startCallableServer(backend);
  const page = await browser.newPage({
    viewport: VARIANTS.light,
    deviceScaleFactor: 1.5,
    reducedMotion: 'reduce',
  });
  page.on('pageerror', error => reportDefect(error.stack ?? error.message));
  page.on(
    'console',
    message =>
      message.type() === 'error' &&
      !IGNORED_CONSOLE_ERRORS.test(message.text()) &&
      reportDefect(message.text()),
  );

  try {
    const [demo] = await Promise.all([
      seedDemoData(backend, 'America/Chicago'),
      loadSecurityRules(backend),
      page.goto(`${PREVIEW_URL}phone.html`, { timeout: 180_000 }),
    ]);
    const variantNames = flags.variants.split(',') as VariantName[];
    const session = new ScreenshotSession(page, {
      backend,
      functionsUrl: server.url,
      outputDirectory,
      variantNames,
      language: flags.language as Language,
      reportDefect,
    });
    for (const [name, runScenario] of Object.entries(scenarios).filter(([key]) =>
      isSelected(area, key),
    )) {
      console.log(`${area}/${name}`);
      await runScenario(session, demo).catch(async (error: unknown) => {
        await page.screenshot({ path: `build/failed-scenarios/${area}-${name}.png` });
        reportDefect(`scenario ${name} failed (see build/failed-scenarios): ${String(error)}`);
      });
    }
  } finally {
    await page.close();
    await server.close();
    await saveIndexReport(backend.projectId);
  }
  return [...defects];
}

runCommand(async () => {
  await ensurePreviewServices();
  const browser = await launchBrowser();
  const areas = readdirSync('dev/screenshots/scenarios').map(fileName =>
    fileName.replace('.ts', ''),
  );
  const defects: string[] = [];
  for (const area of areas.filter(name => isSelected(name))) {
    defects.push(...(await captureArea(browser, area)));
  }
  await browser.close();
  defects.push(...listMissingIndexes().map(index => `firestore.indexes.json lacks ${index}`));
  console.log(
    [...defects, `Screenshots are in screenshots/. Defects: ${defects.length}`].join('\n'),
  );
  return defects.length === 0 ? 0 : 1;
});
