import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the settings of one deployment, read from environment variables, to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const iosClientId = process.env.GOOGLE_IOS_CLIENT_ID;
  const plugins = [...(config.plugins ?? [])];
  if (iosClientId) {
    const iosUrlScheme = iosClientId.split('.').reverse().join('.');
    plugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
  }
  return {
    ...config,
    plugins,
    extra: {
      apiUrl: process.env.KINSPOON_API_URL,
      googleClientIds: { webClientId: process.env.GOOGLE_WEB_CLIENT_ID, iosClientId },
    },
  };
}
