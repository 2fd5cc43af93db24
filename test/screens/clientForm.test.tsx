import { allRows } from '@/rules/salon/queries';

import { renderApp, screen, tap, type } from '../support/renderApp';
import { createSalon } from '../support/salon';

async function renderNewClientForm(fixture = createSalon()) {
  const { stored } = await renderApp({ salon: fixture.salon, url: '/client/new' });
  return { getStoredClients: async () => allRows((await stored()).clients) };
}

test('saves the entered fields', async () => {
  const { getStoredClients } = await renderNewClientForm();
  await type('Name', 'Minji Kim');
  await type('Nickname or pronunciation', 'Mimi');
  await type('Phone', '010-1234-5678');
  await tap(/^Birthday/);
  await tap('Feb', 'radio');
  await tap('29', 'radio');
  await tap('Add HEMA allergy');
  await tap('Add French');
  await type('Preferences', 'Short almond');
  await type('Notes', 'Wedding in June');
  await type('Revisit interval (days)', '28');
  await tap('Save');

  expect(await getStoredClients()).toMatchObject([
    {
      name: 'Minji Kim',
      reading: 'Mimi',
      phone: '010-1234-5678',
      birthday: '02-29',
      cautionTags: ['HEMA allergy'],
      styleTags: ['French'],
      preferences: 'Short almond',
      notes: 'Wedding in June',
      revisitDays: 28,
    },
  ]);
});

test('saves a caution that was typed but not added as a tag', async () => {
  const { getStoredClients } = await renderNewClientForm();
  await type('Name', 'Ana');
  await type('Cautions', 'Pregnant');
  await tap('Save');
  expect(await getStoredClients()).toMatchObject([{ cautionTags: ['Pregnant'] }]);
});

test.each([
  ['Name', ' ', 'This can’t be empty.'],
  ['Phone', '123', /7 to 15 digits/],
  ['Revisit interval (days)', '0', /whole number from 1/],
])('shows a field error when %s is "%s"', async (label, value, expectedError) => {
  await renderNewClientForm();
  await type('Name', 'Ana');
  await type(label, value);
  await tap('Save');
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('warns when another client has the phone number', async () => {
  const fixture = createSalon();
  fixture.addClient({ name: 'Ana', phone: '11 91234-5678' });
  await renderNewClientForm(fixture);
  await type('Phone', '+55 (11) 91234-5678');
  expect(screen.getByText(/also saved for Ana/)).toBeOnTheScreen();
});

test('asks for confirmation before discarding changes', async () => {
  await renderApp({ salon: createSalon().salon, url: '/clients' });
  await tap('New client');
  await type('Name', 'Ana');
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByDisplayValue('Ana')).toBeOnTheScreen();
});
