import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/ledger';

export default {} satisfies TranslationWithoutPlurals<typeof english>;
