import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/booking';

export default {} satisfies TranslationWithoutPlurals<typeof english>;
