import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/timeOff';

export default {} satisfies TranslationWithoutPlurals<typeof english>;
