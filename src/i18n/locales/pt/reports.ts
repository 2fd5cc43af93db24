import type { Translation } from '../../translation';
import type english from '../en/reports';

export default {} satisfies Translation<typeof english>;
