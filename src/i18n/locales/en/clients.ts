export default {
  add: 'Add client',
  search: 'Name, phone, tag or note',
  vip: 'VIP',
  overdue: 'Overdue',
  noShows_one: '{{count}} no-show',
  noShows_other: '{{count}} no-shows',
  lastVisitOn: 'Last visit {{date}}',
  noVisits: 'No visits yet',
  noMatch: {
    title: 'No clients match',
  },
  picker: {
    title: 'Choose a client',
    nobody: 'No clients to choose from yet',
    addTyped: 'Add “{{typed}}”',
  },
  form: {
    newTitle: 'New client',
    name: 'Name',
    phone: 'Phone',
    phoneError: 'Enter a number with 7 to 15 digits, or leave it empty.',
    phoneInUse: 'This number is also saved for {{names}}. You can still use it.',
  },
};
