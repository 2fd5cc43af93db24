import { spawn } from 'node:child_process';

import { expoEnvironment } from './tools/expoEnvironment';

spawn('npx', ['expo', 'start', 'dev', '--dev-client'], { stdio: 'inherit', env: expoEnvironment });
