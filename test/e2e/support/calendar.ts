/** Free slots in the calendar's day view. Each is named by its start time, such as `19:30`. */
export const getSlotButtons = (page) => page.getByRole('button', { name: /^\d\d:\d\d$/ });

export const getServiceCheckbox = (page, name) =>
  page.getByRole('checkbox', { name: new RegExp(name) }).last();

export const getSharedLines = async (app) =>
  (await app.phonePanel.getByRole('paragraph').textContent()).split('\n');
