import { sumBy } from 'es-toolkit';
import { ClubForm } from './club-form';
import { mapPositions } from './positions';
import { Rotation } from './rotation';

const createPlayer = (position, reboundRate) => ({ position, reboundRate, roleMinutes: 20 });

const guards = [0.08, 0.1, 0.1, 0.12].map((rate) => createPlayer('guard', rate));
const forwards = [0.11, 0.16, 0.16, 0.22].map((rate) => createPlayer('forward', rate));
const centers = [0.24, 0.28].map((rate) => createPlayer('center', rate));
const players = [...guards, ...forwards, ...centers];
const smallForward = forwards[0];
const bigForward = forwards.at(-1);

/** The rotation without `absentee`, after one game in which everyone played his role. */
function createRotation(absentee) {
  const clubForm = new ClubForm();
  const totals = {
    byPosition: mapPositions((position) => ({
      minutes: sumBy(players, (player) => (player.position === position ? player.roleMinutes : 0)),
    })),
    minutes: 200,
    playerCount: players.length,
    expectedRebounds: sumBy(players, (player) => player.roleMinutes * player.reboundRate),
  };
  clubForm.recordOwnTotals(totals, false);
  return new Rotation(clubForm, players, (player) => Number(player !== absentee));
}

test('a full squad leaves no minutes free', () => {
  expect(createRotation(null).getFreeMinutes(bigForward)).toEqual({
    inClub: 0,
    atPosition: 0,
    bySize: expect.closeTo(0),
  });
});

test('the team-mates’ shares add up to the absentee’s role', () => {
  const [absentee, ...teamMates] = players;
  const rotation = createRotation(absentee);
  expect(sumBy(teamMates, (player) => rotation.getFreeMinutes(player).inClub)).toBeCloseTo(20);
});

test.each([
  ['center', 'big', centers[0], bigForward, smallForward],
  ['guard', 'small', guards[0], smallForward, bigForward],
])('an absent %s favours the %s forward', (_position, _size, absentee, favoured, other) => {
  const rotation = createRotation(absentee);
  expect(rotation.getFreeMinutes(favoured).bySize).toBeGreaterThan(
    rotation.getFreeMinutes(other).bySize + 0.5,
  );
});
