const PALETTE = require('./assets/colors.json')

/** @type {import('tailwindcss').Config} */
module.exports = {
  // The variables below follow the system. NativeWind's "media" mode throws in web development.
  darkMode: 'class',
  content: ['./app/**/*.{ts,tsx}', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(PALETTE.light).map((role) => [role, `rgb(var(--${role}) / <alpha-value>)`])
      ),
      fontFamily: {
        system: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, sans-serif',
      },
      maxWidth: { page: '640px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variablesOf(PALETTE.light),
        '@media (prefers-color-scheme: dark)': { ':root': variablesOf(PALETTE.dark) },
      }),
  ],
}

function variablesOf(colors) {
  const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16))
  return Object.fromEntries(
    Object.entries(colors).map(([role, hex]) => [`--${role}`, channels(hex).join(' ')])
  )
}
