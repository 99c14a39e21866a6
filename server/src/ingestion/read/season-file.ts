import type { SeasonRules } from '@fba/core/api/league';
import * as v from 'valibot';
import { fail, type Report } from '../report';

const between = (min: number, max: number): v.GenericSchema<number> => {
  const message = `must be a number from ${min} to ${max}`;
  return v.pipe(v.number(message), v.minValue(min, message), v.maxValue(max, message));
};

const whole = (min: number, max: number): v.GenericSchema<number> =>
  v.pipe(between(min, max), v.integer('must be a whole number'));

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const PriceRule = v.object({ breakEven: between(0, 100), divisor: between(0.1, 10_000) });

const Bands = v.pipe(
  v.array(
    v.object({
      upToMargin: v.optional(whole(1, 200)),
      win: between(-1000, 1000),
      loss: between(-1000, 1000),
    }),
  ),
  v.check((bands) => {
    const margins = bands.map((band) => band.upToMargin ?? Infinity);
    return margins.at(-1) === Infinity && margins.every((one, at) => one > (margins[at - 1] ?? 0));
  }, 'must list its bands by rising upToMargin, the last one without it'),
);

const Rules = v.pipe(
  v.object({
    id: v.pipe(
      v.string('must be text'),
      v.regex(/^\w[\w./-]{0,39}$/, 'must be up to 40 letters, digits and dashes'),
    ),
    label: v.pipe(
      v.string('must be text'),
      v.regex(/^[^\p{Cc}\p{Cs}]{1,100}$/u, 'must be a line of up to 100 characters'),
    ),
    timeZone: v.pipe(
      v.string('must be text'),
      v.check(isTimeZone, 'must be a time zone such as Europe/Paris'),
    ),
    budgetCap: between(1, 1000),
    tradesPerRound: whole(0, 40),
    unlimitedTradeRounds: v.array(whole(1, 999), 'must be a list of rounds'),
    slots: v.object({
      guard: whole(0, 12),
      forward: whole(0, 12),
      center: whole(0, 12),
      coach: whole(0, 1),
    }),
    maxPerClub: whole(1, 40),
    captainMultiplier: between(1, 10),
    bench: v.nullable(
      v.object({
        multiplier: between(0, 1),
        formations: v.pipe(v.array(v.string()), v.nonEmpty('must list a formation')),
      }),
    ),
    winBonus: between(0, 1),
    coachPoints: Bands,
    pricing: v.object({
      floor: between(0, 100),
      absenceDrop: between(0, 100),
      player: PriceRule,
      coach: PriceRule,
    }),
  }),
  v.forward(
    v.check(
      ({ bench, slots }) =>
        (bench?.formations ?? []).every((formation) => {
          const [guards = 0, forwards = 0, centers = 0] = formation.split('-').map(Number);
          const fits =
            guards <= slots.guard && forwards <= slots.forward && centers <= slots.center;
          return /^\d-\d-\d$/.test(formation) && guards + forwards + centers === 5 && fits;
        }),
      'must have formations such as "2-2-1": five players who fit the slots',
    ),
    ['bench'],
  ),
);

/** Every rule is required, so that no season runs on a default. */
export function readRules(value: unknown, file: string, report: Report): SeasonRules | undefined {
  const parsed = v.safeParse(Rules, value, { abortPipeEarly: true });
  if (parsed.success) return parsed.output;
  for (const issue of parsed.issues) {
    const rule = v.getDotPath(issue) ?? 'A season file';
    const wrong = issue.message.startsWith('must')
      ? issue.message
      : `must be of type ${issue.type}`;
    fail(report, { file }, `${rule} ${issue.input === undefined ? 'is missing' : wrong}.`);
  }
  return undefined;
}
