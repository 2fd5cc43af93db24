import { createSalon } from '../support/salon';
import { expect, test } from './support/app';

test.use({ viewport: { width: 360, height: 640 } });

async function expectAbove(upperLocator, lowerLocator) {
  const { y, height } = await upperLocator.boundingBox();
  expect(y + height).toBeLessThanOrEqual((await lowerLocator.boundingBox()).y);
}

test('onboarding shows the currency without scrolling', async ({ app, page }) => {
  await app.open();
  await expectAbove(
    page.getByRole('button', { name: /^Currency/ }),
    page.getByRole('button', { name: 'Continue' }),
  );
});

test('a full next client card keeps Check out clear of the speed dial', async ({ app, page }) => {
  const fixture = createSalon();
  const client = fixture.addClient({
    name: 'Maria Aparecida Nascimento',
    birthday: '03-10',
    cautionTags: ['HEMA allergy', 'Thin nails', 'Sensitive cuticles'],
    styleTags: ['French', 'Chrome'],
    preferences: 'Short almond, and a warm tea while the gel cures',
  });
  fixture.addBooking(client, '2027-03-10T10:00', { note: 'Bringing a reference photo' });
  await app.open({ salon: fixture.salon, now: '2027-03-10T10:50' });
  await expectAbove(
    page.getByRole('button', { name: 'Check out' }),
    page.getByRole('button', { name: 'Quick add' }),
  );
});
