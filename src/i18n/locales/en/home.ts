export default {
  greeting: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  income: 'Today’s income',
  toCome: '{{amount}} still to come',
  finished: 'All done for today',
  progress: '{{done}} of {{total}} done',
  next: {
    title: 'Next client',
    now: 'With you now',
    in: 'in {{duration}}',
    until: 'until {{time}}',
    checkOut: 'Check out',
  },
  overdue: {
    title: 'Overdue clients',
    some: 'Invite them back',
  },
  birthdays: {
    title: 'Birthdays today',
    next: 'Next on {{date}}',
    none: 'None coming up',
  },
  toRemind_one: 'Remind {{count}} client about tomorrow',
  toRemind_other: 'Remind {{count}} clients about tomorrow',
  needsCheckout: {
    title: 'Needs checkout',
    caption: 'Past bookings that are not in your income yet',
    more: 'Show more',
  },
  bookings: {
    title: 'Today’s bookings',
    none: 'No bookings today',
    add: 'Add booking',
  },
  shortcuts: {
    title: 'Shortcuts',
    portfolio: 'Portfolio',
    expenses: 'Expenses',
    supplies: 'Supply guide',
  },
};
