import type { Listing, Market } from '@fba/core/rules/almanac';
import { formatTenths } from '@fba/core/rules/money';
import type { ReactElement } from 'react';
import { useSeason } from '../data/season';
import { ArrowRight } from '../ui/icons';
import { Jersey } from '../ui/jersey';
import { Column, Row, useTextWidth } from '../ui/layout';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';
import { Touch } from '../ui/touch';
import { useOpenMember } from './member-row';
import { dotted, SLOT_LETTERS } from './words';

function Side({
  listing,
  way,
}: {
  listing: Listing | undefined;
  way: 'Out' | 'In';
}): ReactElement | null {
  const season = useSeason();
  const openMember = useOpenMember();
  const roomy = useTextWidth() > 320;
  if (!listing) return null;
  return (
    <Touch
      aria-label={`${way}: ${listing.name}`}
      onPress={() => openMember(listing.id)}
      style={{ flex: 1 }}
    >
      <Row>
        {roomy && (
          <Jersey club={season.team(listing.teamId)} coach={listing.slot === 'coach'} size={28} />
        )}
        <Column grow>
          <Text kind="strong" tone={way === 'Out' ? 'quiet' : 'text'}>
            {season.almanac.shortenName(listing.name)}
          </Text>
          <Text kind="note">
            {dotted(SLOT_LETTERS[listing.slot], `${formatTenths(listing.tenths)} cr`)}
          </Text>
        </Column>
      </Row>
    </Touch>
  );
}

export function TradeRow({
  market,
  outId,
  inId,
}: {
  market: Market;
  outId: string | null;
  inId: string;
}): ReactElement {
  const theme = useTheme();
  return (
    <Row>
      <Side way="Out" listing={market.get(outId ?? '')} />
      {outId !== null && <ArrowRight size={16} color={theme.quiet} />}
      <Side way="In" listing={market.get(inId)} />
    </Row>
  );
}
