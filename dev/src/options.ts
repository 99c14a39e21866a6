import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

const USAGE = 'Usage: npm run dev -- [--bench | --data DIR...] [--reset]';

/** Ends the start with its message alone, which says what to do. */
export class CannotStart extends Error {}

export interface DataSet {
  /** Tells data sets apart, and ends the name of this one's own database. */
  key: string;
  bench: boolean;
  /** Season folders, oldest first. With none it is the demo season. */
  dirs: string[];
}

export interface DevOptions {
  dataSet: DataSet;
  reset: boolean;
}

export function readOptions(args: string[], cwd: string): DevOptions {
  const flag = { type: 'boolean', default: false } as const;
  const { values, positionals } = parseArgs({
    args,
    options: { bench: flag, data: flag, reset: flag },
    strict: false,
  });
  const { bench, data, reset, ...unknown } = values;
  const folders = typeof data === 'string' ? [data, ...positionals] : positionals;
  if (Object.keys(unknown).length > 0 || Boolean(data) !== folders.length > 0) {
    throw new CannotStart(USAGE);
  }
  if (bench && data) {
    throw new CannotStart('Leave out --bench: a season folder states its own rules.');
  }
  const dirs = folders.map((folder) => resolve(cwd, folder));
  const missing = dirs.find((dir) => !existsSync(dir));
  if (missing) throw new CannotStart(`There is no folder ${missing}: check the path after --data.`);

  const hash = createHash('sha256').update(dirs.join('\n')).digest('hex').slice(0, 8);
  const key = data ? `data_${hash}` : bench ? 'bench' : 'demo';
  return { dataSet: { key, bench: Boolean(bench), dirs }, reset: reset === true };
}
