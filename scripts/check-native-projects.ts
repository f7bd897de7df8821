import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import appPackage from '../package.json';

export type MobilePlatform = 'android' | 'ios';

const ANDROID_ONLY_LIBRARIES = ['react-native-vision-camera-barcode-scanner'];

interface AutolinkingConfig {
  project: Record<MobilePlatform, object | null>;
  dependencies: Record<string, { platforms: Record<MobilePlatform, object | null> } | undefined>;
}

function hasNativeCode(packageName: string): boolean {
  return ['build.gradle', 'build.gradle.kts'].some(fileName =>
    existsSync(`node_modules/${packageName}/android/${fileName}`),
  );
}

/** Fails unless the native project is found and exactly the expected native libraries are linked into it. */
export function checkAutolinking(platform: MobilePlatform): void {
  const config = JSON.parse(
    execFileSync('node_modules/.bin/react-native', ['config'], { encoding: 'utf8' }),
  ) as AutolinkingConfig;
  if (!config.project[platform]) {
    throw new Error(`react-native config found no ${platform} project`);
  }
  const libraries = Object.keys(appPackage.dependencies).filter(hasNativeCode);
  for (const name of libraries) {
    const isExpected = platform === 'android' || !ANDROID_ONLY_LIBRARIES.includes(name);
    if (Boolean(config.dependencies[name]?.platforms[platform]) !== isExpected) {
      throw new Error(`${name} must ${isExpected ? '' : 'not '}be autolinked on ${platform}`);
    }
  }
  console.log(`${platform}: autolinking checked for ${libraries.length} libraries`);
}

/** Generates the native interfaces of every library, which fails for a specification that this React Native cannot parse. */
export function runCodegen(platform: MobilePlatform): void {
  const outputDirectory = `build/codegen/${platform}`;
  execFileSync(
    'node_modules/.bin/react-native',
    ['codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`],
    { stdio: 'pipe' },
  );
  const headerCount = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).filter(
    path => path.endsWith('.h'),
  ).length;
  if (headerCount === 0) {
    throw new Error(`codegen wrote no header to ${outputDirectory}`);
  }
  console.log(`${platform}: codegen wrote ${headerCount} headers`);
}
