export default {
  title: 'Kakao cloud',
  notSetUp: 'Cloud backup is not set up in this version of the app.',
  inviteToBackUp: 'Keep your latest three backups in the cloud. Nothing is uploaded until you ask.',
  inviteToRestore: 'Sign in with the account you backed up to. Signing in uploads nothing.',
  signIn: 'Login with Kakao',
  signOut: 'Sign out',
  signedOut: 'Signed out',
  loading: 'Checking the cloud…',
  empty: 'No backups in this account yet',
  upload: 'Back up to the cloud',
  uploaded: 'Backed up to the cloud',
  latest: 'Latest: {{date}} · {{size}}',
  latestCopy: 'Latest backup · {{size}}',
  earlierCopy: 'Earlier backup · {{size}}',
  unfamiliar: {
    title: 'The cloud has a different backup',
    message:
      'In the cloud:\n{{date}} · {{size}}\n\nOn this phone:\n{{onPhone}}\n\nIf this phone is new, restore first. Uploading makes this phone’s data the latest backup, and only three are kept.',
    confirm: 'Upload anyway',
  },
  delete: {
    action: 'Delete my cloud account',
    title: 'Delete your cloud account?',
    message:
      'Every backup in the cloud is erased for good. What is on this phone stays, and so does your Kakao account.',
    done: 'Cloud account deleted',
  },
  refusals: {
    kakao_unavailable: 'Kakao isn’t answering right now. Try again later.',
    no_backup: 'That backup is no longer in the cloud.',
    server_fault: 'The cloud ran into a problem. Try again later.',
    too_large: 'This backup is too large for the cloud. Save it to Google Drive or a file instead.',
    too_many_requests: 'Too many tries in a short time. Wait a little and try again.',
    other: 'The cloud refused: {{message}}',
  },
};
