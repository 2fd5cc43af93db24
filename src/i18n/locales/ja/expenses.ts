import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/expenses';

export default {} satisfies TranslationWithoutPlurals<typeof english>;
