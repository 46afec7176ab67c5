declare namespace NodeJS {
  interface ProcessEnv {
    /** The base URL of the holiday endpoint. Expo inlines it at build time. */
    EXPO_PUBLIC_HOLIDAY_API_URL?: string;
  }
}
