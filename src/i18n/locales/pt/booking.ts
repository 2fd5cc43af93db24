import type { Translation } from '../../translation';
import type english from '../en/booking';

export default {} satisfies Translation<typeof english>;
