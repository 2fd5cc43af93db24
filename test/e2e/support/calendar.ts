/** Upcoming free slots in the calendar's day view, named like `19:30 – 21:00`. */
export const getSlotButtons = (page) => page.getByRole('button', { name: /^[\d:]+ – [\d:]+$/ });

export const getServiceCheckbox = (page, name) =>
  page.getByRole('checkbox', { name: new RegExp(name) }).last();

export const getSharedLines = async (app) =>
  (await app.phonePanel.getByRole('paragraph').textContent()).split('\n');
