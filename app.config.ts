import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Extends app.json with the settings that .env.example lists. */
export default function getAppConfig({
  config,
}: ConfigContext): Partial<ExpoConfig> {
  const { env } = process;
  // targets/widget/_shared/AppGroup.swift derives the same name.
  const appGroup = `group.${config.ios?.bundleIdentifier}`;

  return {
    ...config,
    ios: {
      ...config.ios,
      appleTeamId: env.APPLE_TEAM_ID || undefined,
      entitlements: { 'com.apple.security.application-groups': [appGroup] },
    },
    extra: {
      serverUrl: env.ZONELIGHT_SERVER_URL || 'https://zonelight.example',
      oauthClientId: env.ZONELIGHT_OAUTH_CLIENT_ID ?? '',
      termsUrl: env.ZONELIGHT_TERMS_URL || 'https://zonelight.example/terms',
      appGroup,
    },
  };
}
