import type * as ExpoModulesCore from 'expo-modules-core';

/**
 * Adds members to jest-expo's mocks of Expo modules, by module name, and creates those that it
 * lacks. Call it before the libraries load: each one resolves its native module on import.
 */
export function mockNativeModules(membersByName: Partial<Record<string, object>>): void {
  const core = jest.requireMock<typeof ExpoModulesCore>('expo-modules-core');
  const { requireNativeModule, requireOptionalNativeModule } = core;

  function findModule(name: string): object | null {
    const presetModule = requireOptionalNativeModule<object>(name);
    const members = membersByName[name];
    return members ? Object.assign(presetModule ?? new core.NativeModule(), members) : presetModule;
  }

  Object.assign(core, {
    requireOptionalNativeModule: findModule,
    requireNativeModule: (name: string) => findModule(name) ?? requireNativeModule<object>(name),
  });
}
