// Expo types every environment variable as `any`. These are the ones that the project reads.
declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    CORPUS_DIRECTORY?: string;
    DEV_HOST?: string;
    EXPO_PORT?: string;
    EXPO_PUBLIC_API_URL?: string;
    INIT_CWD?: string;
    PATH?: string;
    PORT?: string;
    PREVIEW_URL?: string;
  }
}
