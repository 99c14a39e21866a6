import { reasonFor } from './reasons';

/** Defaults: a fit guard at 10 credits with 10 ± 6 points and no price change. */
function createParty(name, { projection = {}, ...overrides } = {}) {
  return {
    id: name,
    shortName: name,
    slot: 'guard',
    tenths: 100,
    buyable: true,
    onHisDay: 5,
    projection: { expectedPoints: 10, stdDev: 6, priceEstimate: 10, reasons: [], ...projection },
    ...overrides,
  };
}

test.each([
  {
    expected: 'Vidal projects to 14.0 against 10.0, for 1.5 credits less.',
    incoming: { tenths: 85, projection: { expectedPoints: 14 } },
  },
  {
    expected: 'Vidal projects to 14.0 against 10.0. At home: +1.2.',
    incoming: {
      projection: {
        expectedPoints: 14,
        reasons: [
          { label: 'Usual level', points: 12.8 },
          { label: 'At home', points: 1.2 },
        ],
      },
    },
  },
  {
    expected: 'Vidal frees 6.0 credits.',
    incoming: { tenths: 40, projection: { expectedPoints: 3 } },
  },
  {
    expected: 'Vidal is unlikely to play: he fills the slot for 4.0 credits.',
    incoming: { tenths: 40, projection: { expectedPoints: 0.1, playProbability: 0.05 } },
  },
  {
    expected: 'Novak is out (knee). Vidal projects to 10.0.',
    outgoing: {
      injury: { injuryStatus: 'out', injuryNote: 'knee' },
      projection: { expectedPoints: 0 },
    },
  },
  {
    expected: 'Novak has no game. Vidal projects to 10.0.',
    outgoing: { projection: { fixture: 'none', expectedPoints: 0 } },
  },
  {
    expected: 'You forced Novak out. You forced Vidal in.',
    request: { forceIn: ['Vidal'], forceOut: ['Novak'] },
  },
  {
    expected: 'Vidal is steadier: ±4.0 points against ±6.0.',
    request: { objective: 'consistency' },
    incoming: { projection: { stdDev: 4 } },
  },
  {
    expected: 'Vidal’s price should move by +0.25, against +0.00.',
    request: { objective: 'budgetGain' },
    incoming: { projection: { priceEstimate: 10.25 } },
  },
  {
    expected: 'Vidal plays on a day when you have fewer players.',
    request: { objective: 'turnBalance' },
    incoming: { onHisDay: 2 },
  },
])('$expected', ({ expected, request, incoming, outgoing }) => {
  const fullRequest = { objective: 'points', forceIn: [], forceOut: [], ...request };
  expect(
    reasonFor(fullRequest, createParty('Vidal', incoming), createParty('Novak', outgoing)),
  ).toBe(expected);
});
