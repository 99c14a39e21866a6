import { AvailabilityModel } from './availability';
import { PlayerForm } from './player-form';

/** The chance of playing of a fit newcomer without a price. */
function predictProbability(overrides) {
  const form = new PlayerForm();
  form.startSpell('season', 'club', 'center', null);
  return new AvailabilityModel().predictProbability({
    form,
    injuryStatus: 'fit',
    rivalCount: 10,
    openMinutes: null,
    usedPlayerCount: 11,
    restDays: 5,
    priceGap: 0,
    ...overrides,
  });
}

test('a reserve is likelier to play when his position is short of players', () => {
  expect(predictProbability({ openMinutes: 25 })).toBeGreaterThan(
    predictProbability({ openMinutes: 0 }) + 0.05,
  );
});

test('a reserve is likelier to play for a club that uses more players', () => {
  expect(predictProbability({ usedPlayerCount: 12 })).toBeGreaterThan(
    predictProbability({ usedPlayerCount: 10 }) + 0.05,
  );
});
