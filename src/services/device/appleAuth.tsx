import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';

import { CodedError } from '@/domain/errors';

import type { AppleAuth, AppleButtonProps } from '../appleAuth';

export function createDeviceAppleAuth(): AppleAuth {
  return { isAvailable: isAvailableAsync, requestCredential, Button: AppleButton };
}

async function requestCredential(nonce: string) {
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.EMAIL],
    });
    if (identityToken && authorizationCode) return { identityToken, authorizationCode };
  } catch (cause) {
    if (cause instanceof Error && 'code' in cause && cause.code === 'ERR_REQUEST_CANCELED') {
      return null;
    }
    throw new CodedError('apple_sign_in_failed', 'The Apple sign-in request failed', { cause });
  }
  throw new CodedError('apple_sign_in_failed', 'The Apple credential has no identity token');
}

function AppleButton({ appearance, height, cornerRadius, onPress }: AppleButtonProps) {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={
        appearance === 'white'
          ? AppleAuthenticationButtonStyle.WHITE
          : AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={cornerRadius}
      style={{ height }}
      onPress={onPress}
    />
  );
}
