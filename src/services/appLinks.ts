import { Linking } from 'react-native';

export interface AppLinks {
  /** Reports the link that launched the app and each later one. Returns its unsubscription. */
  addListener(listener: (url: string) => void): () => void;
}

export const nativeAppLinks: AppLinks = {
  addListener(listener) {
    void Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
