import type { Translation } from '../../translation';
import type english from '../en/backup';

export default {} satisfies Translation<typeof english>;
