import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import strings from '@/i18n/locales/en/importer';
import { openList } from '@/rules/import/openList';
import { readClients } from '@/rules/import/readClients';
import { defaultSettings } from '@/rules/settings/defaults';
import { dayOf, wallClockOf } from '@/utils/days';
import { finish } from '@/utils/work';

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { region: { type: 'string' } },
});
const region = values.region?.toUpperCase();
const today = dayOf(wallClockOf(new Date()));

function readFile(path?: string) {
  if (!path) throw new Error('Usage: npm run -s read-clients -- FILE [--region KR]');
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '', path));
  const list = finish(openList({ bytes }, today));
  if (!list.ok) {
    const cause = list.refusal.code;
    console.error(strings.refusals[cause]);
    process.exitCode = 1;
    return { clients: [], problems: [{ cause, message: strings.refusals[cause] }] };
  }
  const { currency } = defaultSettings({ languages: [], region });
  const { clients, problems } = finish(readClients(list.table, { today, currency, region }));
  const brief = clients.map(({ details: { name, phone = null, birthday = null } }) => ({
    name,
    phone,
    birthday,
  }));
  return { clients: brief, problems };
}

try {
  console.log(JSON.stringify(readFile(positionals[0]), null, 2));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
