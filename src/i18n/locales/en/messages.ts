export default {
  to: 'Message {{name}}',
  action: 'Message',
  text: 'Message text',
  toPhone: 'An SMS goes to {{phone}}.',
  noPhone: 'No phone number is saved. Share this to a chat app, or copy it.',
  noSms: 'This phone can’t send an SMS. Use Share or Copy.',
  copied: 'Copied. Paste it into your chat.',
  blank: 'There is no booking to fill in {{placeholder}}. Type over it or remove it.',
  anyService: 'nails',
  send: {
    sms: 'Send SMS',
    share: 'Share',
    copy: 'Copy',
  },
  kinds: {
    revisit: 'Revisit',
    birthday: 'Birthday',
    general: 'General',
    confirmation: 'Confirmation',
    reminder: 'Reminder',
    thanks: 'Thank-you',
    opening: 'Free time',
  },
  stock: {
    revisit:
      'Hi {name}! It’s about time for a fresh set. Shall I save you a spot? Just tell me which day suits you.',
    birthday:
      'Happy birthday, {name}! Wishing you a wonderful year. Come by soon and we’ll celebrate with beautiful nails.',
    general: 'Hi {name}! I hope you’re well. Message me any time you’d like to book.',
    confirmation: 'Hi {name}! You’re booked for {service} on {date} at {time}. See you then!',
    reminder:
      'Hi {name}! A reminder that you’re booked for {service} on {date} at {time}. Please let me know if anything changes.',
    thanks:
      'Thank you for coming in, {name}! Enjoy your nails.\nPrepaid balance: {balance}\nStamps: {stamps}',
    opening:
      'Hi {name}! I have a free spot on {date} at {time}, just right for your {service}. Would you like it?',
  },
  templates: {
    title: 'Message templates',
    add: 'New template',
    edited: 'Edited',
    name: 'Template name',
    insert: 'Insert {{what}}',
    insertHint: 'Tap to add a detail that is filled in for each client.',
    unknown: '{{placeholder}} can’t be filled in. Remove it, or use one of the buttons below.',
    preview: 'Preview',
    sampleName: 'Emma',
    reset: 'Use original text',
    wasReset: 'Original text restored',
    deleted: 'Template deleted',
  },
  language: {
    title: 'Message language',
    same: 'Same as the app',
    hint: 'Templates, dates and amounts are written in this language. Text that you edited stays as you wrote it.',
  },
  placeholders: {
    name: 'Name',
    date: 'Date',
    time: 'Time',
    service: 'Service',
    balance: 'Balance',
    stamps: 'Stamps',
  },
};
