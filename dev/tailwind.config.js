const baseConfig = require('../tailwind.config');

// A browser has no system text size, so the preview multiplies each size by a CSS variable.
function scaleLength(length) {
  return `calc(${length} * var(--text-scale, 1))`;
}

const fontSize = Object.fromEntries(
  Object.entries(baseConfig.theme.fontSize).map(([name, size]) => [
    name,
    Array.isArray(size) ? size.map(scaleLength) : scaleLength(size),
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  ...baseConfig,
  content: ['../src/**/*.{ts,tsx}', './{camera,map,panel,preview}/*.tsx'],
  theme: { ...baseConfig.theme, fontSize },
};
