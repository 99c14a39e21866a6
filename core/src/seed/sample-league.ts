import type { Position } from '../api/fields';
import type { Coach, History, League, Player, SeasonRules, Team } from '../api/league';

/** Every player counts in full, with five trades a round. */
export const SAMPLE_RULES: SeasonRules = {
  id: 'sample',
  label: 'Sample season',
  timeZone: 'Europe/Paris',
  budgetCap: 100,
  tradesPerRound: 5,
  unlimitedTradeRounds: [],
  slots: { guard: 4, forward: 4, center: 2, coach: 1 },
  maxPerClub: 6,
  captainMultiplier: 2,
  bench: null,
  winBonus: 0.1,
  coachPoints: [
    { upToMargin: 10, win: 10, loss: -5 },
    { upToMargin: 20, win: 20, loss: -10 },
    { win: 25, loss: -20 },
  ],
  pricing: {
    floor: 4,
    absenceDrop: 0.1,
    player: { breakEven: 1.1, divisor: 25 },
    coach: { breakEven: 1, divisor: 40 },
  },
};

/** The official game's bench. */
export const OFFICIAL_BENCH: NonNullable<SeasonRules['bench']> = {
  multiplier: 0.5,
  formations: ['2-2-1', '1-2-2', '2-1-2', '1-3-1', '3-1-1'],
};

const LINE: Position[] = ['guard', 'guard', 'forward', 'forward', 'center'];

/** Fictional clubs. Each lists its coach, then two guards, two forwards and a center, with prices. */
const CLUBS: [code: string, name: string, color: string, members: Record<string, number>][] = [
  [
    'POR',
    'Porto Navigators',
    '#2F6FE0',
    {
      'Duarte Valadim': 8,
      'Tiago Serrano': 14.2,
      'Emil Kvist': 6.1,
      'Nuno Barreto': 11.5,
      'Janis Ozolins': 4.8,
      'Bruno Okeke': 9.9,
    },
  ],
  [
    'KRA',
    'Kraków Dragons',
    '#B5306B',
    {
      'Marek Zielak': 6.5,
      'Kerem Aydın': 12.6,
      'Piotr Wrona': 4.5,
      'Matej Hrubý': 15.3,
      'Olivier Roche': 7.4,
      'Adam Sokol': 5.2,
    },
  ],
  [
    'GOT',
    'Gothenburg Gales',
    '#1E9E5A',
    {
      'Henrik Solberg': 9,
      'Luka Petrač': 9.6,
      'Aron Halász': 5.5,
      'Erik Lindqvist': 17.1,
      'Sean O’Rourke': 4,
      'Daniel Obiora': 13.4,
    },
  ],
  [
    'TRI',
    'Trieste Bora',
    '#E07B1A',
    {
      'Paolo Venier': 5,
      'Théo Dumont': 8.3,
      'Nico Brandt': 4.2,
      'Andrea Marchetti': 9.8,
      'Rokas Kairelis': 6.7,
      'Moussa Sarré': 7.9,
    },
  ],
];

/** A few clubs with no rounds, shown until a real season has been loaded, and marked as a sample. */
export function sampleLeague(): { league: League; history: History } {
  const teams: Team[] = [];
  const coaches: Coach[] = [];
  const players: Player[] = [];
  const stats = { games: 0, average: null, lastFive: [] };
  for (const [teamId, name, color, members] of CLUBS) {
    teams.push({
      id: teamId,
      name,
      shortName: teamId,
      color,
      coachId: `${teamId}0`,
      wins: 0,
      losses: 0,
    });
    Object.entries(members).forEach(([name, price], index) => {
      const member = {
        id: `${teamId}${index}`,
        name,
        teamId,
        price,
        priceChange: 0,
        leftAfterRound: null,
      };
      const position = LINE[index - 1];
      if (position)
        players.push({ ...member, position, injuryStatus: 'fit', injuryNote: null, stats });
      else coaches.push({ ...member, stats: { ...stats, wins: 0, losses: 0 } });
    });
  }
  return {
    league: {
      season: { ...SAMPLE_RULES, currentRound: 1 },
      rounds: [],
      teams,
      coaches,
      players,
      games: [],
      sample: true,
      pricesAt: null,
      injuriesAt: null,
    },
    history: {
      seasonId: SAMPLE_RULES.id,
      members: [...players, ...coaches].map(({ id, price, teamId }) => ({
        id,
        prices: [price],
        clubs: [{ fromRound: 1, teamId }],
        points: [],
        movedRounds: [],
        log: [],
      })),
    },
  };
}
