import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/portfolio';

export default {} satisfies TranslationWithoutPlurals<typeof english>;
