import type { ConfigContext, ExpoConfig } from 'expo/config';

const { KINSPOON_API_URL, GOOGLE_WEB_CLIENT_ID, GOOGLE_IOS_CLIENT_ID } = process.env;

/** Adds the settings of one deployment, read from environment variables, to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const plugins = [...(config.plugins ?? [])];
  if (GOOGLE_IOS_CLIENT_ID) {
    const iosUrlScheme = GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
    plugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
  }
  return {
    ...config,
    plugins,
    extra: {
      apiUrl: KINSPOON_API_URL,
      googleClientIds: { webClientId: GOOGLE_WEB_CLIENT_ID, iosClientId: GOOGLE_IOS_CLIENT_ID },
    },
  };
}
