import type { BuildOptions } from 'esbuild';
import functionsPackage from '../functions/package.json';

/** Deployment uploads only the functions directory, so everything except its own dependencies is bundled. */
export function getFunctionsBuildOptions(entryPath: string, outputPath: string): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(functionsPackage.dependencies),
  };
}
