const { themes } = require('./src/constants/theme');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/{app,components}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Only the theme's colours exist as classes. ThemeScope gives the variables their values.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(themes.light).map((name) => [name, `var(--${name})`])),
    },
    extend: { maxWidth: { column: '640px' } },
  },
};
