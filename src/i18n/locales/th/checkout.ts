import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/checkout';

export default {} satisfies TranslationWithoutPlurals<typeof english>;
