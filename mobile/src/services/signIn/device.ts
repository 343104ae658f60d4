import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

import { DeviceAppleButton } from './DeviceAppleButton';
import type { ProviderCredential, SignInProvider, SignInServices } from './types';

async function requestAppleCredential(nonce: string): Promise<ProviderCredential | null> {
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken || !authorizationCode)
      throw new Error('Apple returned no identityToken or no authorizationCode');
    return { provider: 'apple', idToken: identityToken, authorizationCode };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED')
      return null;
    throw error;
  }
}

function createGoogleSignIn(): SignInProvider | null {
  const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!webClientId || (Platform.OS === 'ios' && !iosClientId)) return null;
  return {
    async requestCredential(nonce) {
      GoogleOneTapSignIn.configure({ webClientId, iosClientId, nonce });
      await GoogleOneTapSignIn.checkPlayServices();
      const { data } = await GoogleOneTapSignIn.presentExplicitSignIn();
      if (!data) return null;
      // The app uses its own session, so the library need not keep Google's tokens.
      await GoogleOneTapSignIn.signOut();
      return { provider: 'google', idToken: data.idToken };
    },
  };
}

export function createDeviceSignInServices(): SignInServices {
  return {
    appleSignIn:
      Platform.OS === 'ios'
        ? { requestCredential: requestAppleCredential, Button: DeviceAppleButton }
        : null,
    googleSignIn: createGoogleSignIn(),
  };
}
