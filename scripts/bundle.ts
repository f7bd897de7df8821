import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { buildSync } from 'esbuild';
import { checkAutolinking, type MobilePlatform, runCodegen } from './check-native-projects';
import { getFunctionsBuildOptions } from './functions-build-options';

const MAX_BYTECODE_BYTES = 8_000_000;

/** Both native release builds read the same file. */
const PACKAGER_FLAGS = readFileSync('scripts/packager-flags.txt', 'utf8').trim().split('\n');

function assertProductionSources(bundleName: string, sourcePaths: string[]): void {
  const devPath = sourcePaths
    .map(path => relative('.', path))
    .find(path => /^(dev|test|benchmarks)\/|\.test\.|react-native-web/.test(path));
  if (devPath) {
    throw new Error(`the ${bundleName} bundle contains ${devPath}`);
  }
}

function bundleFunctions(): void {
  const { metafile } = buildSync({
    ...getFunctionsBuildOptions('functions/src/index.ts', 'functions/lib/index.js'),
    metafile: true,
  });
  assertProductionSources('functions', Object.keys(metafile.inputs));
  console.log('functions: functions/lib/index.js');
}

function compileBytecode(platform: MobilePlatform, bundlePath: string): void {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.log(
      `${platform}: ${bundlePath}, not compiled because hermesc has no build for Linux on ${process.arch}`,
    );
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  // These are the flags of a native release build, which moves debug information to the source map.
  execFileSync('scripts/hermesc', [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const { size } = statSync(bytecodePath);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} must be at most ${MAX_BYTECODE_BYTES} bytes, and is ${size}`);
  }
  console.log(`${platform}: ${bytecodePath}, ${(size / 1e6).toFixed(2)} MB`);
}

function bundleApp(platform: MobilePlatform): void {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  mkdirSync(outputDirectory, { recursive: true });
  execFileSync(
    'node_modules/.bin/react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      ...PACKAGER_FLAGS,
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  assertProductionSources(platform, sources);
  compileBytecode(platform, bundlePath);
}

const targets = process.argv.length > 2 ? process.argv.slice(2) : ['functions', 'android', 'ios'];
for (const target of targets) {
  if (target === 'functions') {
    bundleFunctions();
  } else if (target === 'android' || target === 'ios') {
    checkAutolinking(target);
    runCodegen(target);
    bundleApp(target);
  } else {
    throw new Error(`target must be functions, android or ios, received ${target}`);
  }
}
