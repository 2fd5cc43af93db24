import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/home';

export default {} satisfies TranslationWithoutPlurals<typeof english>;
