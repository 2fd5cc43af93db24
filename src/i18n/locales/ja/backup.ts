import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/backup';

export default {} satisfies TranslationWithoutPlurals<typeof english>;
