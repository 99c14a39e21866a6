import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { readSeasons } from '../ingestion/read-seasons';
import { replaySeason } from '../replay/replay';
import { formatReplay, pointsARound } from '../replay/summary';

const HELP = `Usage: npm run replay -- DIR... [--json]

Plays the last of these seasons by the app's advice, beside a manager who goes by season averages.
Earlier seasons feed the forecasts. No database is needed.

  --json    print only {"advised", "baseline"}, in points a round`;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { json: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return console.log(HELP);
  if (positionals.length === 0) throw new Error(HELP);
  const dirs = positionals.map((dir) => resolve(process.env.INIT_CWD ?? '.', dir));
  const replay = replaySeason(await readSeasons(dirs));
  console.log(values.json ? JSON.stringify(pointsARound(replay)) : formatReplay(replay));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
