export const expiry = {
  usual_one: 'Usually runs {{count}} year. Enter the date printed on it.',
  usual_other: 'Usually runs {{count}} years. Enter the date printed on it.',
  use: 'Use {{date}}',
  preset: 'Choose to fill in the form',
  none: {
    title: 'Save without an expiry date?',
    message: 'This usually expires. Without a date, nobody is reminded and it never turns red.',
    confirm: 'Save anyway',
  },
} as const;
