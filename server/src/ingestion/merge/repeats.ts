import { isEqual } from 'es-toolkit';
import type { Field } from '../read/columns';
import { placeOf, type Entry, type Sheet } from '../read/sheet';
import { fail } from '../report';
import type { Draft } from './draft';

/** Tells whether a sheet has had a row about `subject`. A copy is harmless; a contradiction fails. */
export function repeatGuard(
  { report }: Draft,
  sheet: Sheet,
): (entry: Entry, subject: string, ...fields: Field[]) => boolean {
  const seen = new Map<string, Entry>();
  return (entry, subject, ...fields) => {
    const first = seen.get(subject);
    if (!first) seen.set(subject, entry);
    else if (!isEqual(first, { ...entry, row: first.row }))
      fail(
        report,
        placeOf(sheet, entry, ...fields, 'id'),
        `Row ${first.row} says something else about ${subject}.`,
      );
    return first !== undefined;
  };
}
