import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/reports';

export default {} satisfies TranslationWithoutPlurals<typeof english>;
