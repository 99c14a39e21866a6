import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from './package.json';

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
  // Workspaces are TypeScript source, so they go in. Everything else is loaded from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@fba/')),
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  logLevel: 'info',
});
