/** Formats `count` with `noun` in the singular or its regular plural: "1 trade", "1,200 rows". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}
