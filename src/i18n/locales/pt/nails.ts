import type { Translation } from '../../translation';
import type english from '../en/nails';

export default {} satisfies Translation<typeof english>;
