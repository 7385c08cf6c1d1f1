import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';

import { type ProviderGrant, type ProviderName, startProviderAttempt } from './generated';
import type { AuthBrowser } from '../services/authBrowser';
import { CancelledError, UserFacingError } from '../utils/errors';

/** Signs the user in at `provider` with PKCE, and returns a grant that our server takes once. */
export async function obtainProviderGrant(
  authBrowser: AuthBrowser,
  provider: ProviderName,
): Promise<ProviderGrant> {
  const state = randomUUID();
  const codeVerifier = `${randomUUID()}${randomUUID()}`;
  const codeChallenge = await createCodeChallenge(codeVerifier);
  const { authorizationUrl } = await startProviderAttempt(provider, { state, codeChallenge });
  const returnUrl = await authBrowser.openAuthSession(authorizationUrl);
  const parameters = new URLSearchParams(returnUrl?.split(/[?#]/)[1]);
  if (returnUrl === null || parameters.get('error') === 'cancelled') {
    throw new CancelledError();
  }
  const code = parameters.get('code');
  if (!code || parameters.get('state') !== state) {
    throw new UserFacingError('That sign-in didn’t go through. Try again.');
  }
  return { code, codeVerifier };
}

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}
