import type { Translation } from '../../translation';
import type english from '../en/followUps';

export default {} satisfies Translation<typeof english>;
