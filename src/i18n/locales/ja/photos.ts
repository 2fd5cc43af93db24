import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/photos';

export default {} satisfies TranslationWithoutPlurals<typeof english>;
