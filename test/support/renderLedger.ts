import { documentOf } from '@/rules/salon/document';

import { renderApp, screen } from './renderApp';

/** Launches the app at `url` with the data of `fixture`. */
export async function renderFixture(fixture, url) {
  const app = await renderApp({ salon: fixture.salon, url });
  return { ...app, readDocument: async () => documentOf(await app.stored()) };
}

/** `name` is a label with its amount, such as `To pay now ₩45,000`. */
export const expectAmountRow = (name) =>
  expect(screen.getAllByLabelText(name).at(-1)).toBeOnTheScreen();
