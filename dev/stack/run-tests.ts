import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { findChromium } from '../browser/launch-browser';
import { DEV_PROJECT_ID } from '../settings';
import { startDevStack } from './dev-stack';
import { clearIndexReports, listMissingIndexes, saveIndexReport } from './index-check';
import { runCommand } from './processes';
import { isDevStackRunning } from './stack-status';

runCommand(async () => {
  findChromium();
  if (!(await isDevStackRunning())) {
    await startDevStack();
  }
  clearIndexReports();
  const workerCount = Math.min(4, Math.max(2, availableParallelism() - 1));
  const jest = spawn(
    'node_modules/.bin/jest',
    [`--maxWorkers=${workerCount}`, ...process.argv.slice(2)],
    { stdio: 'inherit' },
  );
  const [exitCode] = (await once(jest, 'exit')) as [number | null];

  await saveIndexReport(DEV_PROJECT_ID);
  const missingIndexes = listMissingIndexes();
  if (missingIndexes.length > 0) {
    console.error(['firestore.indexes.json lacks these indexes:', ...missingIndexes].join('\n  '));
    return 1;
  }
  return exitCode ?? 1;
});
