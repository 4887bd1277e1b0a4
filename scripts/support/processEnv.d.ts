// expo-modules-core widens every environment variable to `any`. This restores Node's type.
declare namespace NodeJS {
  interface ProcessEnv {
    [name: string]: string | undefined;
  }
}
