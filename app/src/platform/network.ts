import NetInfo from '@react-native-community/netinfo';
import type { AppServices } from './services';

export const watchNetwork: AppServices['watchNetwork'] = (listener) => {
  // NetInfo would probe a third party's host. The app's own calls show whether its server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
};
