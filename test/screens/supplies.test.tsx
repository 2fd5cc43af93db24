import { renderApp, screen, tap } from '../support/renderApp';
import { createSalon } from '../support/salon';

test.each([
  ['Gel', 'LED lamp'],
  ['Art', 'Liner brushes'],
  ['Extension', 'Builder gel'],
  ['Care', 'Cuticle oil'],
  ['Removal', 'Acetone'],
  ['Other', 'Task light'],
])('the %s category lists at least five supplies, including "%s"', async (category, itemName) => {
  await renderApp({ salon: createSalon().salon, url: '/supplies' });
  await tap(category, 'radio');
  expect(screen.getByText(itemName)).toBeOnTheScreen();
  expect(screen.getAllByText('What to look for').length).toBeGreaterThanOrEqual(5);
});
