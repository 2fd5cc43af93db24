import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/importer';

export default {} satisfies TranslationWithoutPlurals<typeof english>;
