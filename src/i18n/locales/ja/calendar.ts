import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/calendar';

export default {} satisfies TranslationWithoutPlurals<typeof english>;
