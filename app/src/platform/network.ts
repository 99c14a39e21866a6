import NetInfo from '@react-native-community/netinfo';
import type { AppServices } from './services';

export const watchNetwork: AppServices['watchNetwork'] = (listener) => {
  // NetInfo would probe a third party's host. The app's own calls show whether its server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let wasConnected = true;
  // NetInfo also emits on subscription and when a detail such as the signal strength changes.
  return NetInfo.addEventListener((state) => {
    const isConnected = state.isConnected !== false;
    if (isConnected !== wasConnected) listener(isConnected);
    wasConnected = isConnected;
  });
};
