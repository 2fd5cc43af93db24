export default {
  tagline: 'Clients, bookings and money, all on your phone. No account needed.',
  basics: 'Basics',
  hours: 'Hours',
  hoursQuestion: 'When do you work?',
  finish: 'Open my salon',
  restore: 'Restore a backup',
  stockPresets: {
    basicGel: 'Basic Gel',
    gelArt: 'Gel Art',
    extension: 'Extension',
    care: 'Care',
    removal: 'Removal',
    pedicure: 'Pedicure',
  },
};
