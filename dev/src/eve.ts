import { millisecondsInHour } from 'date-fns/constants';

/** Close to a round's deadline, yet after the round before has ended, even in a double week. */
export const eveOf = (deadline: number): number => deadline - 12 * millisecondsInHour;
