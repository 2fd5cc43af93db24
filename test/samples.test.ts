import { LANGUAGES } from '@/constants/languages';
import { documentOf } from '@/rules/salon/document';
import { upgradeDocument } from '@/rules/salon/migrations';

import { generateSalon } from '../dev/samples/generateSalon';
import { NOW } from './support/salon';

test.each(LANGUAGES)('the demo sample in %s passes the schema', async (language) => {
  const salon = await generateSalon({ name: 'demo', now: NOW, language });

  expect(upgradeDocument(documentOf(salon))).toMatchObject({ ok: true });
});

test.each(['2027-01-01T00:00', '2027-03-28T13:15', '2028-02-29T23:59'])(
  'the demo sample at %s has bookings on that day',
  async (now) => {
    const { bookings } = documentOf(await generateSalon({ name: 'demo', now }));

    expect(bookings.filter(({ start }) => start.startsWith(now.slice(0, 10)))).not.toEqual([]);
  },
);

test('a sample depends only on its seed and options', async () => {
  const generateDemo = (seed) => generateSalon({ name: 'demo', now: NOW, seed });

  expect(await generateDemo(7)).toEqual(await generateDemo(7));
  expect(await generateDemo(7)).not.toEqual(await generateDemo(8));
});
