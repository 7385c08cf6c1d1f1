import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'crewlane.session-token';

export interface TokenStore {
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export const secureTokenStore: TokenStore = {
  loadToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  saveToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
