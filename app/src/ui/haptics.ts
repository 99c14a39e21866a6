import { impactAsync } from 'expo-haptics';

/** A tap under the finger. A phone without a motor stays still. */
export const thud = (): void => void impactAsync().catch(() => undefined);
