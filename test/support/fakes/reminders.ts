/** `phone` is the system's side: its permission, how she will answer, and what is pending. */
export function createFakeReminders({ notifications = {} }) {
  const phone = { permission: 'granted', answer: 'granted', pending: [], ...notifications };
  let listener;
  return {
    phone,
    tap: () => listener(),
    permission: async () => phone.permission,
    askPermission: jest.fn(async () => void (phone.permission = phone.answer)),
    schedule: jest.fn(async (reminders) => void (phone.pending = reminders)),
    onTapped(onTap) {
      listener = onTap;
      if (phone.launchedByTap) onTap();
      return () => (listener = undefined);
    },
  };
}
