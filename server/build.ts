import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from './package.json';

/**
 * core is TypeScript source. es-toolkit is bundled for tree shaking, since each worker thread would
 * otherwise load all of it. Every other package is loaded from node_modules.
 */
const BUNDLED_PACKAGES = ['@fba/core', 'es-toolkit'];

const outdir = join(import.meta.dirname, 'dist');

await rm(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: {
    main: 'src/main.ts',
    worker: 'src/optimizer/worker.ts',
    ingest: 'src/commands/ingest.ts',
    grant: 'src/commands/grant.ts',
  },
  outdir,
  bundle: true,
  external: Object.keys(manifest.dependencies).filter((name) => !BUNDLED_PACKAGES.includes(name)),
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  logLevel: 'info',
});
