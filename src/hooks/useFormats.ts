import type { Formats } from '@/i18n/formats';

import { requiredContext } from './requiredContext';

export const [FormatsContext, useFormats] = requiredContext<Formats>('useFormats');
