import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/supplies';

export default {} satisfies TranslationWithoutPlurals<typeof english>;
