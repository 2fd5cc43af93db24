export default {
  language: 'Language',
  currency: {
    title: 'Currency',
  },
  hours: {
    title: 'Business hours',
    open: 'Open',
    closed: 'Closed',
    from: 'Opens',
    to: 'Closes',
    limit: 'Choose any hours within {{range}}.',
    clamped: 'Saved as {{time}}',
    backwards: 'Opening must be before closing.',
    copy: 'Use these hours every day',
  },
};
