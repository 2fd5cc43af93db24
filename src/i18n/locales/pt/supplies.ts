import type { Translation } from '../../translation';
import type english from '../en/supplies';

export default {} satisfies Translation<typeof english>;
