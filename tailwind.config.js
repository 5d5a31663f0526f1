const tokens = require('./lib/theme/tokens.json');

const colors = Object.keys(tokens.light).map((name) => [name, `hsl(var(--${name}) / <alpha-value>)`]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(colors) },
    fontFamily: { body: 'Body', strong: 'Strong', heavy: 'Heavy', code: 'Code' },
  },
};
