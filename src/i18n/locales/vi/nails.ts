import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/nails';

export default {} satisfies TranslationWithoutPlurals<typeof english>;
