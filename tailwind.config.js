const { COLORS } = require('./src/theme/colors');

module.exports = {
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  content: ['./app/**/*.tsx', './src/**/*.tsx'],
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's reset gives this colour to empty fields on the web.
      gray: { 400: 'var(--muted)' },
      ...Object.fromEntries(Object.keys(COLORS.light).map((role) => [role, `var(--${role})`])),
    },
    borderRadius: { sm: '8px', md: '12px', lg: '16px', xl: '24px', full: '999px' },
    // In rem, so that the web build follows the browser's text size. Phones scale text by themselves.
    fontSize: {
      title: ['1.375rem', { fontWeight: '700' }],
      heading: ['1.25rem', { fontWeight: '600' }],
      headline: ['1.0625rem', { fontWeight: '600' }],
      body: '1rem',
      note: '0.875rem',
      caption: '0.75rem',
    },
    spacing: Object.fromEntries(
      [0, 0.5, 1, 2, 3, 4, 5, 6, 8, 11, 12, 14].map((step) => [step, `${step * 4}px`]),
    ),
  },
};
