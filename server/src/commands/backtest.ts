import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { exitWith } from '../exit';
import { formatCsv, formatReport, runBacktest } from '../forecast/backtest';
import { readSeasons } from '../ingestion/read-seasons';

const HELP = `Usage: npm run backtest -- DIR... [--out FILE]

Forecasts each round of the last of these seasons, the open one too, from what was known at its
deadline. Prints the errors beside those of the season average and of the last five games.
Earlier seasons train the model. No database is needed.

  --out FILE    also write every projection to FILE, as CSV`;

/** npm runs a script in the project's root, and passes the caller's directory as INIT_CWD. */
const resolvePath = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { out: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return console.log(HELP);
  if (positionals.length === 0) throw new Error(HELP);
  const backtest = runBacktest(await readSeasons(positionals.map(resolvePath)));
  console.log(formatReport(backtest));
  if (values.out !== undefined) await writeFile(resolvePath(values.out), formatCsv(backtest));
}

main().catch(exitWith);
