import type { Translation } from '../../translation';
import type english from '../en/loyalty';

export default {} satisfies Translation<typeof english>;
