import { Pressable, StyleSheet, Text } from 'react-native';

import type { AppleAuth, AppleButtonProps } from '@/services/appleAuth';

/** The dev servers accept `fake:<subject>:<nonce>` in place of a token signed by Apple. */
export function createFakeAppleAuth(): AppleAuth {
  return {
    isAvailable: () => Promise.resolve(true),
    requestCredential: (nonce) =>
      Promise.resolve({
        identityToken: `fake:apple-tester:${nonce}`,
        authorizationCode: 'fake-authorization-code',
      }),
    Button: FakeAppleButton,
  };
}

function FakeAppleButton({ appearance, height, cornerRadius, onPress }: AppleButtonProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.button, { height, borderRadius: cornerRadius, backgroundColor: appearance }]}
    >
      <Text style={[styles.label, { color: appearance === 'white' ? 'black' : 'white' }]}>
        Continue with Apple
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 17, fontWeight: '600' },
});
