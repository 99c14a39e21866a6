import type { ReactElement, ReactNode } from 'react';
import type { Icon } from '../ui/icons';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';

interface Props {
  icon: Icon;
  /** The move's condition or reason. */
  note: string;
  children: ReactNode;
}

/** One move between game days. */
export function AdviceRow({ icon: Glyph, note, children }: Props): ReactElement {
  const theme = useTheme();
  return (
    <Row gap="md">
      <Glyph size={20} color={theme.accent} />
      <Column grow>
        <Text>{children}</Text>
        <Text kind="note">{note}</Text>
      </Column>
    </Row>
  );
}
