import Constants from 'expo-constants';

/** The `extra` values of app.config.js. An optional setting that is unset is an empty string. */
interface ExtraConfig {
  apiClientHash: string;
  apiUrl: string;
  privacyPolicyUrl: string;
  yandexMapsApiKey: string;
  yandexMapsBaseUrl: string;
}

export const appConfig = {
  ...(Constants.expoConfig?.extra as ExtraConfig),
  version: Constants.expoConfig?.version ?? '',
};
