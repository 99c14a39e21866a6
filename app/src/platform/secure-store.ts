import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecretStore } from './services';

export const secureStore: SecretStore = {
  get: getItemAsync,
  set: setItemAsync,
  remove: deleteItemAsync,
};
