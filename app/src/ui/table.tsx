import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Row } from './layout';
import { Text } from './text';
import { space, themedStyles } from './theme';

const useStyles = themedStyles((theme) => ({
  table: { gap: 0, paddingVertical: space.xs },
  row: { paddingVertical: space.sm },
  ruled: { borderTopWidth: 1, borderColor: theme.line },
  cell: { flex: 1, alignItems: 'center' },
}));

export interface TableRow {
  label: string;
  cells: ReactNode[];
}

/** A row of figures. With `better`, the best stands out, unless all are equal. */
export function figureRow(
  label: string,
  values: (number | null | undefined)[],
  format: (value: number) => string,
  better?: 'higher' | 'lower',
): TableRow {
  const known = values.filter((value) => typeof value === 'number');
  const best =
    better &&
    new Set(known.map((value) => format(value))).size > 1 &&
    format(Math[better === 'higher' ? 'max' : 'min'](...known));
  const cells = values.map((value) => {
    const text = typeof value === 'number' ? format(value) : '–';
    return (
      <Text
        numeric
        compact
        kind={text === best ? 'heading' : 'body'}
        tone={text === best ? 'good' : 'text'}
      >
        {text}
      </Text>
    );
  });
  return { label, cells };
}

/** Two or three things side by side. */
export function Table({
  label,
  heads,
  rows,
}: {
  label: string;
  heads: ReactNode[];
  rows: TableRow[];
}): ReactElement {
  const styles = useStyles();
  return (
    <Card role="table" aria-label={label} style={styles.table}>
      {[{ label: '', cells: heads }, ...rows].map(({ label, cells }, line) => (
        <Row key={label} role="row" gap="xs" style={[styles.row, line > 0 && styles.ruled]}>
          <View role={line > 0 ? 'rowheader' : 'cell'} style={{ flex: 1.4 }}>
            <Text kind="note" compact>
              {label}
            </Text>
          </View>
          {cells.map((cell, column) => (
            <View key={column} role={line > 0 ? 'cell' : 'columnheader'} style={styles.cell}>
              {typeof cell === 'string' ? (
                <Text
                  kind="label"
                  compact
                  center
                  numberOfLines={4}
                  style={{ alignSelf: 'stretch' }}
                >
                  {cell}
                </Text>
              ) : (
                cell
              )}
            </View>
          ))}
        </Row>
      ))}
    </Card>
  );
}
