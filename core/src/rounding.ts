import { round } from 'es-toolkit';

/** Adding 0 turns a negative zero into zero. */
export const roundTo = (value: number, decimals: number): number => round(value, decimals) + 0;
