import { Dimensions } from 'react-native';

import { renderApp, screen } from '../support/renderApp';
import { createSalon } from '../support/salon';

async function renderSettings(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  await renderApp({ salon: createSalon({ currency: 'KRW' }).salon, url: '/settings' });
}

test('a value beside the title is limited to two lines', async () => {
  await renderSettings(1);

  expect(screen.getByText(/KRW/)).toHaveProp('numberOfLines', 2);
});

test('at a large font scale the value is shown in full', async () => {
  await renderSettings(2);

  expect(screen.getByText(/KRW/)).not.toHaveProp('numberOfLines');
});
