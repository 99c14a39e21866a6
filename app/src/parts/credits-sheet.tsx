import { Bank } from '@fba/core/api/lineups';
import { toCredits, toTenths } from '@fba/core/rules/money';
import { useState, type ReactElement } from 'react';
import { Button } from '../ui/button';
import { Field, typedNumber } from '../ui/field';
import { closeSheet, openSheet } from '../ui/sheet';
import { Text } from '../ui/text';

export const ENTER_CREDITS = 'Enter my credits left';

function CreditsForm({
  round,
  onSave,
}: {
  round: number;
  onSave: (credits: number) => void;
}): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const save = (): void => {
    const credits = typedNumber(text);
    if (credits === undefined || !Bank.allows(credits))
      return setError('Type a number from 0 to 1000, such as 0.6.');
    closeSheet();
    onSave(toCredits(toTenths(credits)));
  };
  return (
    <>
      <Text tone="quiet">
        {`Type what the official game showed as left after your round ${round} trades. Your budget is that plus your team’s prices.`}
      </Text>
      <Field
        label="Credits left"
        autoFocus
        inputMode="decimal"
        placeholder="0.0"
        maxLength={8}
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        error={error}
      />
      <Button kind="primary" label="Set my budget" onPress={save} />
    </>
  );
}

export const askForCredits = (round: number, onSave: (credits: number) => void): void =>
  openSheet(ENTER_CREDITS, <CreditsForm round={round} onSave={onSave} />);
