import { CURRENCY_CODES } from '@/constants/currencies';
import { LANGUAGES } from '@/constants/languages';
import { defaultSettings } from '@/rules/settings/defaults';
import type { Services } from '@/services';
import type { LocalTime } from '@/types/primitives';
import type { Salon } from '@/types/salon';

import type { SampleName } from '../samples/generateSalon';
import { addPortfolioHistory, addShowcase } from '../samples/pictures/showcase';
import { storePictures } from '../samples/pictures/storePictures';
import { storeSalon } from '../samples/storeSalon';
import { launchOptions } from './launchOptions';
import { saveDrawing } from './saveDrawing';

const LARGE_SAMPLE_LOOK_COUNT = 4;

const readOption = <Value extends string>(key: string, allowedValues: readonly Value[]) =>
  allowedValues.find((value) => value === launchOptions.get(key));

async function addPictures(salon: Salon, name: SampleName, now: LocalTime): Promise<Salon> {
  if (name === 'demo') return addShowcase(salon, now, await storePictures(saveDrawing));
  const pictures = await storePictures(saveDrawing, LARGE_SAMPLE_LOOK_COUNT);
  return addPortfolioHistory(addShowcase(salon, now, pictures), pictures);
}

/** Stores the salon that `?sample=` names, with optional `seed`, `language` and `currency`. */
export async function installRequestedSample(services: Services): Promise<void> {
  if (!launchOptions.has('sample')) return;
  const { generateSalon, SAMPLE_NAMES } = await import('../samples/generateSalon');

  // Removed from the URL so that a reload keeps what has been entered since.
  const url = new URL(location.href);
  for (const key of ['sample', 'seed', 'language', 'currency']) url.searchParams.delete(key);
  history.replaceState(null, '', url);

  const name = readOption('sample', SAMPLE_NAMES);
  if (!name) return alert(`Unknown sample. Expected one of: ${SAMPLE_NAMES.join(', ')}.`);
  const hasData = (await services.storage.getAllKeys()).length > 0;
  if (hasData && !confirm(`Replace all data in this browser with the "${name}" sample?`)) return;

  const defaults = defaultSettings(services.device);
  const now = services.clock.now();
  const salon = await generateSalon({
    name,
    now,
    seed: Number(launchOptions.get('seed') ?? 1),
    language: readOption('language', LANGUAGES) ?? defaults.language,
    currency: readOption('currency', CURRENCY_CODES) ?? defaults.currency,
  });
  await storeSalon(services.storage, await addPictures(salon, name, now));
}
