import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useRuntime } from '../data/runtime-context';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';
import { tellFailure } from '../ui/toasts';

export function LegalLinks(): ReactElement {
  const { apiUrl } = useRuntime().services;
  const open = (path: string) => () => Linking.openURL(apiUrl + path).catch(tellFailure);
  return (
    <Row wrap style={{ justifyContent: 'center' }}>
      <Button kind="plain" label="Terms" onPress={open('/terms')} />
      <Button kind="plain" label="Privacy" onPress={open('/privacy')} />
    </Row>
  );
}
