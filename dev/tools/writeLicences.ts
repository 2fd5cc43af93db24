import { writeFileSync } from 'node:fs';

import { licenceNotices } from './licenceNotices';
import { exportRelease } from './releaseBundle';

exportRelease('android', 'ios');
writeFileSync('assets/licences.json', `${JSON.stringify(licenceNotices(), null, 2)}\n`);
