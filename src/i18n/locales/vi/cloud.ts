import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/cloud';

export default {} satisfies TranslationWithoutPlurals<typeof english>;
