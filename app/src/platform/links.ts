import { clearInitialURL, getLinkingURL } from 'expo-linking';

/**
 * Returns the URL that launched the app, once. React Navigation's default drops the URL if reading it
 * takes over 150 ms, and opens it again when the error boundary remounts the navigator.
 */
export function consumeLaunchUrl(): string | null {
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}
