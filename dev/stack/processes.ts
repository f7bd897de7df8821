import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync, readFileSync } from 'node:fs';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import which from 'which';
import { DEV_HOST } from '../settings';

const LOG_DIRECTORY = 'build/logs';
const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 250;

/** A problem with the machine's set-up, reported in one line without a stack trace. */
export class SetupError extends Error {}

const childProcesses = new Set<ChildProcess>();

export function requireProgram(command: string, description: string): string {
  const path = which.sync(command, { nothrow: true });
  if (path === null) {
    throw new SetupError(`${description} is required, but "${command}" is not on PATH.`);
  }
  return path;
}

export function isPortInUse(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const socket = connect(port, DEV_HOST, () => {
      socket.end();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

export async function requireFreePorts(portsByService: Record<string, number>): Promise<void> {
  for (const [service, port] of Object.entries(portsByService)) {
    if (await isPortInUse(port)) {
      throw new SetupError(
        `Port ${port} (${service}) is in use. Stop the program that holds it and try again.`,
      );
    }
  }
}

/** Starts a background process that `runCommand` stops at exit, and waits until `isReady` holds. */
export async function startService(
  name: string,
  [command = '', ...args]: string[],
  isReady: (log: string) => boolean | Promise<boolean>,
): Promise<string> {
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logPath = `${LOG_DIRECTORY}/${name}.log`;
  const logFile = openSync(logPath, 'w');
  // Detached, so that Ctrl-C reaches it once, from stopServices. A second SIGINT makes the Firebase CLI orphan Java.
  const child = spawn(command, args, {
    detached: true,
    stdio: ['ignore', logFile, logFile],
    env: { ...process.env, METADATA_SERVER_DETECTION: 'none' },
  });
  childProcesses.add(child);
  child.on('exit', () => childProcesses.delete(child));

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isReady(readFileSync(logPath, 'utf8')))) {
    if (!childProcesses.has(child) || Date.now() > deadline) {
      throw new SetupError(`${name} did not start. See ${logPath}.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return logPath;
}

async function stopServices(): Promise<void> {
  await Promise.all(
    [...childProcesses].map(child => {
      if (!child.killed) {
        child.kill('SIGINT');
      }
      return once(child, 'exit');
    }),
  );
}

/** Runs a command's `main`, then stops every service that it started and exits with its exit code. */
export function runCommand(main: () => Promise<number>): void {
  async function exitProcess(exitCode: number): Promise<void> {
    await stopServices();
    process.exit(exitCode);
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exitProcess(130));
  }
  main().then(exitProcess, (error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    return exitProcess(1);
  });
}
