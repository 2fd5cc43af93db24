import { startApp } from '@/startApp';

import { installRequestedSample } from './samples';
import { createDevServices } from './services';

const services = createDevServices();

void installRequestedSample(services).finally(() => startApp(services));
