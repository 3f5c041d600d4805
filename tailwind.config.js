const palettes = require('./src/theme/palettes.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Android needs a font family per weight, so `font-bold` and its peers select a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(palettes.light).map(name => [
          name,
          `rgb(var(--color-${name}) / <alpha-value>)`,
        ]),
      ),
    },
    fontSize: {
      display: ['34px', { lineHeight: '38px', letterSpacing: '-1px' }],
      title: ['28px', { lineHeight: '34px', letterSpacing: '-0.7px' }],
      subtitle: ['22px', { lineHeight: '28px', letterSpacing: '-0.4px' }],
      heading: ['19px', { lineHeight: '24px', letterSpacing: '-0.3px' }],
      label: ['16px', { lineHeight: '22px', letterSpacing: '-0.1px' }],
      body: ['15px', { lineHeight: '20px' }],
      caption: ['13px', { lineHeight: '18px' }],
      small: ['12px', { lineHeight: '16px' }],
      section: ['12px', { lineHeight: '16px', letterSpacing: '1.1px' }],
    },
    extend: {
      fontFamily: {
        normal: ['Inter_400Regular'],
        semibold: ['Inter_600SemiBold'],
        bold: ['Inter_700Bold'],
        extrabold: ['Inter_800ExtraBold'],
        // Ligatures merge "::" and "//" in addresses. React Native 0.86 has no style that turns them off natively.
        mono: ['JetBrainsMono_400Regular', { fontFeatureSettings: '"calt" 0' }],
      },
      borderRadius: { card: '16px', button: '14px', field: '12px' },
      opacity: { tint: '0.13' },
      maxWidth: { form: '520px' },
    },
  },
};
