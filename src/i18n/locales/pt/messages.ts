import type { Translation } from '../../translation';
import type english from '../en/messages';

export default {} satisfies Translation<typeof english>;
