const palettes = require('../../src/theme/palettes.json');

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

function getColor(name) {
  return { light: palettes.light[name], dark: palettes.dark[name] };
}

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = config => ({
  type: 'widget',
  name: 'ZonelightWidget',
  displayName: config.name,
  bundleIdentifier: '.widget',
  // AppIntentConfiguration requires iOS 17.
  deploymentTarget: '17.0',
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
  colors: {
    $accent: getColor('primary'),
    $widgetBackground: getColor('surface'),
    themeForeground: getColor('foreground'),
    themeMuted: getColor('muted'),
    themePro: getColor('pro'),
    themeWarning: getColor('warning'),
  },
});
