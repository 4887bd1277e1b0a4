import type { ComponentType } from 'react';

interface AppleCredential {
  identityToken: string;
  /** The server exchanges it for the token that it revokes when the account is deleted. */
  authorizationCode: string;
}

export interface AppleButtonProps {
  appearance: 'white' | 'black';
  height: number;
  cornerRadius: number;
  onPress: () => void;
}

export interface AppleAuth {
  isAvailable: () => Promise<boolean>;
  /** Shows Apple's sign-in sheet. Resolves with null when the user cancels. */
  requestCredential: (nonce: string) => Promise<AppleCredential | null>;
  /** Apple's own "Continue with Apple" button, which App Review requires. */
  Button: ComponentType<AppleButtonProps>;
}
