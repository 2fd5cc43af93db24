import type { Translation } from '../../translation';
import type english from '../en/importer';

export default {} satisfies Translation<typeof english>;
