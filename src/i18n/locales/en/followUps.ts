export default {
  title: 'Follow-ups',
  groups: {
    overdue: {
      chip: 'Overdue',
      title: 'Overdue for a visit',
      nobody: 'Nobody is overdue.',
    },
    birthdays: {
      chip: 'Birthdays',
      title: 'Upcoming birthdays',
      nobody: 'No birthdays in the next {{days}} days.',
    },
    tomorrow: {
      chip: 'Tomorrow',
      title: 'Tomorrow’s reminders',
      nobody: 'Nobody is booked for tomorrow.',
    },
  },
  empty: {
    title: 'All caught up',
    message:
      'Overdue clients, birthdays and tomorrow’s bookings will appear here, ready to message.',
  },
  daysOverdue_one: '{{count}} day overdue',
  daysOverdue_other: '{{count}} days overdue',
  inDays_one: 'In {{count}} day',
  inDays_other: 'In {{count}} days',
  messagedToday: 'Messaged today',
  messagedAgo_one: 'Messaged {{count}} day ago',
  messagedAgo_other: 'Messaged {{count}} days ago',
  remind: 'Remind',
  remindName: 'Remind {{name}}',
  reminded: 'Reminded',
  sendBy: 'Send reminders by',
  notification: {
    title: 'Today’s follow-ups',
    overdue_one: '{{count}} client is overdue',
    overdue_other: '{{count}} clients are overdue',
    birthdays_one: 'Birthday today: {{names}}',
    birthdays_other: 'Birthdays today: {{names}}',
  },
  permission: {
    undecided: {
      title: 'Get a daily reminder',
      message: 'Overdue clients and birthdays, at {{time}}.',
      action: 'Turn on notifications',
    },
    denied: {
      title: 'Notifications are off',
      message: 'Allow them to get your {{time}} reminder.',
      action: 'Open Settings',
    },
  },
  reminder: {
    title: 'Daily reminder',
    time: 'Reminder time',
    on: 'Notifications are on',
    preview: 'What it says today',
    quiet: 'Nothing today: nobody is overdue and there are no birthdays.',
    explanation:
      'It stays quiet on days with no overdue client and no birthday. Reminders are set {{days}} days ahead each time you open Topcoat.',
  },
  owed: 'Owed',
  channels: {
    sms: 'SMS',
    share: 'Share',
    copy: 'Copy',
  },
};
