// Expo types every undeclared environment variable as `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    APPLICATION_ID?: string;
    CHROMIUM_PATH?: string;
    EAS_PROJECT_ID?: string;
    EXPO_PUBLIC_API_URL?: string;
    GOOGLE_MAPS_ANDROID_KEY?: string;
    PATH?: string;
  }
}
