import { expect } from './app';

/** A list row, whose accessible name is its title followed by its details. */
export const getRow = (page, name) => page.getByRole('button', { name }).last();

/** A label with its amount, such as `To pay now ₩45,000`. */
export const getAmountRow = (page, name) => page.getByRole('group', { name, exact: true }).last();

export async function submitSheet(app, page, buttonName) {
  await app.tap(buttonName);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
