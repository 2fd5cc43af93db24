import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/posters';

export default {} satisfies TranslationWithoutPlurals<typeof english>;
