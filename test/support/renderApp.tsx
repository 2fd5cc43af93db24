import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { View } from 'react-native';

import { ServicesProvider } from '@/components/layout/ServicesProvider';
import { readSalon } from '@/store/persistence/readSalon';

import { createTestServices, storeSalon } from './services';

const DateTimeEntry = ({ label, onChange, children }) => (
  <View aria-label={label} onPick={onChange}>
    {children}
  </View>
);

/** Launches the whole app at a route. With no salon it is a fresh install. */
export async function renderApp({ salon = undefined, url = '/', ...overrides } = {}) {
  const services = createTestServices({ DateTimeEntry, ...overrides });
  if (salon) await storeSalon(services.storage, salon);
  const router = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await waitFor(() => expect(screen.queryAllByRole('heading')).not.toEqual([]), {
    timeout: 60_000,
  });
  return { services, router, stored: async () => (await readSalon(services.storage)).salon };
}

/** Taps the last control of that name, which is the one on top, and lets its work finish. */
export async function tap(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls.at(-1)));
}

export const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text));

export const pickDateTime = (label, value) =>
  act(async () => fireEvent(screen.getAllByLabelText(label).at(-1), 'pick', value));

export { screen };
