import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/clients';

export default {} satisfies TranslationWithoutPlurals<typeof english>;
