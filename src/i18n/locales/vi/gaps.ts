import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/gaps';

export default {} satisfies TranslationWithoutPlurals<typeof english>;
