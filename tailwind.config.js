const palettes = require('./src/theme/palettes.json');

// ThemeProvider sets one CSS variable for each colour token.
const colors = Object.fromEntries(
  Object.keys(palettes.light).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // React Native cannot select a weight within a custom family, so each weight is a family.
    fontFamily: {
      body: ['Sora_400Regular'],
      'body-strong': ['Sora_600SemiBold'],
      display: ['ChakraPetch_600SemiBold'],
      'display-strong': ['ChakraPetch_700Bold'],
    },
    fontSize: {
      hero: ['30px', '36px'],
      title: ['26px', '32px'],
      figure: ['20px', '26px'],
      heading: ['17px', '22px'],
      field: '16px',
      body: ['14px', '21px'],
      button: ['14px', '18px'],
      caption: ['12px', '17px'],
      label: ['11px', '15px'],
    },
    extend: {
      colors,
      borderRadius: { sm: '10px', md: '16px', lg: '22px', xl: '30px' },
    },
  },
};
