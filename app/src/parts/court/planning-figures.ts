import type { Listing } from '@fba/core/rules/almanac';
import type { Standing } from '@fba/core/rules/lineup';
import { formatTenths } from '@fba/core/rules/money';
import type { Projections } from '@fba/core/rules/outlook';
import { membersOf } from '@fba/core/rules/squad';
import { figure } from '../../ui/format';
import type { TileFigures } from './tile';

/** While planning, a tile shows the member's own projection and price, and whether he is new. */
export const planningFigures =
  ({ previous }: Standing, projections: Projections | undefined) =>
  ({ id, tenths }: Listing): TileFigures => ({
    points: projections && figure(projections.get(id)?.expectedPoints),
    price: formatTenths(tenths),
    isNew: previous !== null && !membersOf(previous).includes(id),
  });
