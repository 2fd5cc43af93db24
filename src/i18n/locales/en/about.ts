export default {
  version: 'Version {{version}}',
  privacy: 'Privacy',
  licences: 'Open-source licences',
  device: {
    title: 'Your records stay on this phone',
    detail:
      'Topcoat needs no account and shows no ads. Your phone’s own backup may include its data.',
  },
  backups: {
    title: 'Backups go only where you send them',
    detail:
      'A backup holds your clients and photos and has no password. Kakao cloud backup keeps your Kakao user number and last three backups on our server until you delete your cloud account.',
  },
  analytics: {
    title: 'Usage reports are off until you turn them on',
    detail:
      'They count screens, checkouts, backups and errors, say nothing about who you are, and are kept for 90 days.',
  },
  photos: {
    title: 'Photos carry no location',
    detail: 'It is removed as you add a photo, so a post never gives away your address.',
  },
};
