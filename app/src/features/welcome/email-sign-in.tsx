import { Email, SIGN_IN_CODE_LENGTH, type SignedIn } from '@fba/core/api/accounts';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useRuntime, useSession } from '../../data/runtime-context';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { Mail } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/states';

export function EmailSignIn({
  onMailSent,
  onSignedIn,
}: {
  onMailSent: () => void;
  onSignedIn: (signedIn: SignedIn) => Promise<void>;
}): ReactElement {
  const { session } = useRuntime();
  const [typed, setTyped] = useState(useSession(({ user }) => user?.email) ?? '');
  const [sentTo, setSentTo] = useState<string>();
  const [code, setCode] = useState('');

  const verify = useMutation({
    mutationFn: (code: string) =>
      session.call('verifyEmailSignIn', { input: { email: sentTo, code } }).then(onSignedIn),
  });
  const request = useMutation({
    async mutationFn() {
      const email = Email(typed);
      if (typeof email !== 'string')
        throw new Error('Type a full address, such as name@example.com.');
      await session.call('requestEmailSignIn', { input: { email } });
      verify.reset();
      setCode('');
      setSentTo(email);
      onMailSent();
    },
  });

  const changeEmail = (text: string): void => {
    setTyped(text);
    if (request.isError) request.reset();
  };

  if (sentTo === undefined) {
    return (
      <>
        <Field
          label="E-mail"
          placeholder="name@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          value={typed}
          onChangeText={changeEmail}
          onSubmitEditing={() => request.isPending || request.mutate()}
          error={request.error?.message}
        />
        <Button
          kind="primary"
          icon={Mail}
          label={request.isError ? 'Try again' : 'Send me a sign-in link'}
          busy={request.isPending}
          onPress={request.mutate}
        />
      </>
    );
  }

  const typeCode = (text: string): void => {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) verify.mutate(digits);
  };
  return (
    <>
      <Notice
        tone="good"
        icon={Mail}
      >{`We sent a link to ${sentTo}. Open it, or type its code here.`}</Notice>
      <Field
        label="Six-digit code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={typeCode}
        error={(request.error ?? verify.error)?.message}
      />
      <Button
        kind="primary"
        label={verify.isError ? 'Try again' : 'Sign in'}
        busy={verify.isPending}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        onPress={() => verify.mutate(code)}
      />
      <Row wrap>
        <Button
          grow
          kind="plain"
          label="Send it again"
          busy={request.isPending}
          onPress={request.mutate}
        />
        <Button grow kind="plain" label="Change address" onPress={() => setSentTo(undefined)} />
      </Row>
    </>
  );
}
