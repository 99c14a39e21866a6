import type { LogRow } from '@fba/core/api/league';
import { useState, type ReactElement } from 'react';
import { useSeason } from '../../data/season';
import { dotted, opponentOf, resultOf } from '../../parts/words';
import { Button } from '../../ui/button';
import { exact, figure } from '../../ui/format';
import { Card, Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { statOf } from './stats';

const AT_FIRST = 6;

export function RoundLine({
  round,
  title,
  note,
  figure,
}: {
  round: number;
  title: string;
  note?: string;
  figure?: string;
}): ReactElement {
  return (
    <>
      <Divider />
      <Row>
        <Text kind="note" numeric style={{ minWidth: 28 }}>{`R${round}`}</Text>
        <Column grow>
          <Text>{title}</Text>
          {!!note && <Text kind="note">{note}</Text>}
        </Column>
        <Text kind="heading" numeric>
          {figure}
        </Text>
      </Row>
    </>
  );
}

/** The games that he played, the latest first. */
export function GameLog({ log }: { log: LogRow[] }): ReactElement {
  const season = useSeason();
  const [all, setAll] = useState(false);
  const rows = log.slice(all ? 0 : -AT_FIRST).reverse();
  return (
    <Card title="Game log" aside="fantasy points">
      {log.length === 0 && <Text tone="quiet">No games yet this season.</Text>}
      {rows.map((row) => {
        const [round, , teamId] = row;
        const game = season.game(teamId, round);
        const line = (['MIN', 'PTS', 'REB', 'AST'] as const).map(
          (name) =>
            statOf(row, name) !== null && `${figure(statOf(row, name), 0)} ${name.toLowerCase()}`,
        );
        const title = game
          ? dotted(opponentOf(season, game, teamId), resultOf(game, teamId))
          : `Round ${round}`;
        return (
          <RoundLine
            key={round}
            round={round}
            title={title}
            note={dotted(...line)}
            figure={exact(statOf(row, 'FP'))}
          />
        );
      })}
      {rows.length < log.length && (
        <Button label={`Show all ${log.length} games`} onPress={() => setAll(true)} />
      )}
    </Card>
  );
}
