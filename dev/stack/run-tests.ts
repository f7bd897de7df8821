import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { findChromium } from '../browser/launch-browser';
import { startDevStack } from './dev-stack';
import { runCommand } from './processes';
import { isDevStackRunning } from './stack-status';

runCommand(async () => {
  findChromium();
  if (!(await isDevStackRunning())) {
    await startDevStack();
  }
  const workerCount = Math.min(4, Math.max(2, availableParallelism() - 1));
  const jest = spawn(
    'node_modules/.bin/jest',
    [`--maxWorkers=${workerCount}`, ...process.argv.slice(2)],
    { stdio: 'inherit' },
  );
  const [exitCode] = (await once(jest, 'exit')) as [number | null];
  return exitCode ?? 1;
});
