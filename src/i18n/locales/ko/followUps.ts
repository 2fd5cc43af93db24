import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/followUps';

export default {} satisfies TranslationWithoutPlurals<typeof english>;
