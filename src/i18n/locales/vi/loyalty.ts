import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/loyalty';

export default {} satisfies TranslationWithoutPlurals<typeof english>;
