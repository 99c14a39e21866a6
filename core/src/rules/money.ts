/** Money is added and compared in whole tenths of a credit; payloads and screens show credits. */
export const toTenths = (credits: number): number => Math.round(credits * 10);

export const toCredits = (tenths: number): number => tenths / 10;

export const formatTenths = (tenths: number): string => toCredits(tenths).toFixed(1);
