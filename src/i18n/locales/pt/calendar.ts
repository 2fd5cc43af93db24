import type { Translation } from '../../translation';
import type english from '../en/calendar';

export default {} satisfies Translation<typeof english>;
