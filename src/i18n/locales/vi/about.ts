import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/about';

export default {} satisfies TranslationWithoutPlurals<typeof english>;
