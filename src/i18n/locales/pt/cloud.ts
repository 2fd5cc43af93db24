import type { Translation } from '../../translation';
import type english from '../en/cloud';

export default {} satisfies Translation<typeof english>;
