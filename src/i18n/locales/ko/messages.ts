import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/messages';

export default {} satisfies TranslationWithoutPlurals<typeof english>;
