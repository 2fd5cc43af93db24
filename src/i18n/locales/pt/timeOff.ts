import type { Translation } from '../../translation';
import type english from '../en/timeOff';

export default {} satisfies Translation<typeof english>;
