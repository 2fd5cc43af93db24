export default {
  title: 'Fill this gap',
  nobody: 'Nobody to suggest',
  howChosen:
    'Clients appear here when they are due, have nothing booked, and their usual service fits this time.',
  over: 'This time has already passed.',
  dueOn: 'Due {{date}}',
  usualDay: 'Usually on a {{weekday}}',
  usualTime: 'Usually around {{time}}',
  book: 'Book',
  bookName: 'Book {{name}}',
  bookAnyone: 'Book someone else',
  rhythm: {
    title_one: 'Comes about every {{count}} day',
    title_other: 'Comes about every {{count}} days',
    current_one: 'The revisit interval is set to {{count}} day.',
    current_other: 'The revisit interval is set to {{count}} days.',
    adopt_one: 'Use {{count}} day',
    adopt_other: 'Use {{count}} days',
    adopted_one: 'Revisit interval is now {{count}} day',
    adopted_other: 'Revisit interval is now {{count}} days',
  },
};
