import { startApp } from '@/startApp';

import { registerSampleMenu } from './sampleMenu';
import { createDevServices } from './services';

const services = createDevServices();

void registerSampleMenu(services);
startApp(services);
