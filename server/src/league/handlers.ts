import type { Handlers } from '../http/handlers';
import { Prepared } from '../http/prepared';
import type { Context } from '../services';

export const leagueHandlers = ({ snapshot }: Context): Handlers<'league' | 'history'> => ({
  async league() {
    const { league, once } = await snapshot();
    return once('league', () => new Prepared('league', league));
  },
  async history() {
    const { history, once } = await snapshot();
    return once('history', () => new Prepared('history', history));
  },
});
