import { Image } from 'expo-image';
import { act } from 'expo-router/testing-library';

import { photoPath } from '@/rules/photoFiles';

import { addPortfolioItem } from '../support/nails';
import { renderApp, screen, tap, type } from '../support/renderApp';
import { createSalon } from '../support/salon';

const openStory = (fixture = createSalon(), options = {}) =>
  renderApp({ salon: fixture.salon, url: '/poster/openings', ...options });

test('the card is captured only after its photo is displayed', async () => {
  const fixture = createSalon();
  const item = addPortfolioItem(fixture);
  const { services } = await renderApp({ salon: fixture.salon, url: `/poster/${item.id}` });
  await services.files.write(photoPath(item.afterUri), 'photo');
  await tap('Share');
  expect(services.viewCapture.saveJpeg).not.toHaveBeenCalled();

  await act(async () => screen.UNSAFE_getByType(Image).props.onDisplay());
  const [[path]] = services.sharing.shareFile.mock.calls;
  expect(await services.files.readText(path)).toBe('1080x1350');
});

test('the story does not default to the photo of a do-not-post client', async () => {
  const fixture = createSalon();
  addPortfolioItem(fixture, { caption: 'Public', date: '2027-03-01' });
  const clientId = fixture.addClient({ doNotPost: true }).id;
  addPortfolioItem(fixture, { clientId, date: '2027-03-02' });
  await openStory(fixture);
  expect(screen.getByRole('radio', { name: /^Public/ })).toBeChecked();
});

test('the story warns when the chosen photo is of a do-not-post client', async () => {
  const fixture = createSalon();
  const item = addPortfolioItem(fixture, { clientId: fixture.addClient({ doNotPost: true }).id });
  const { services } = await openStory(fixture);
  await services.files.write(photoPath(item.afterUri), 'photo');
  await tap(/Do not post/, 'radio');
  await tap('Share');
  expect(screen.getByRole('button', { name: 'Share anyway' })).toBeOnTheScreen();
});

test('the story opens on next week when this week has no free time left', async () => {
  await openStory(createSalon(), { now: '2027-03-14T20:30' });
  expect(screen.getByRole('radio', { name: 'Next week' })).toBeChecked();
});

test('a week with no free time cannot be shared', async () => {
  await openStory(createSalon(), { now: '2027-03-14T20:30' });
  await tap('This week', 'radio');
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

test('a salon name typed on a poster is saved to the settings', async () => {
  const { stored } = await openStory();
  await type('Salon name', ' Studio Luna ');
  await tap('Share');
  expect((await stored()).settings.salonName).toBe('Studio Luna');
});
