import type { ReactElement } from 'react';
import { useDevice, useRuntime } from '../data/runtime-context';
import { Toggle } from '../ui/choices';
import { tellFailure } from '../ui/toasts';

export function ConsentToggle(): ReactElement {
  const { setConsent } = useRuntime();
  return (
    <Toggle
      label="Share usage and crash data"
      note="Helps us fix faults. It holds nothing about who you are."
      on={useDevice(({ consent }) => consent)}
      onChange={(on) => void setConsent(on).catch(tellFailure)}
    />
  );
}
