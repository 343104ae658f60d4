import type { ComponentType } from 'react';

export type ProviderCredential =
  | { provider: 'apple'; idToken: string; authorizationCode: string }
  | { provider: 'google'; idToken: string };

export interface SignInProvider {
  /** Shows the provider's own sheet. Returns null when the member closes it. */
  requestCredential: (nonce: string) => Promise<ProviderCredential | null>;
}

export interface AppleButtonProps {
  onPress: () => void;
}

/** A provider is null where the platform or the build's configuration does not support it. */
export interface SignInServices {
  appleSignIn: (SignInProvider & { Button: ComponentType<AppleButtonProps> }) | null;
  googleSignIn: SignInProvider | null;
}
