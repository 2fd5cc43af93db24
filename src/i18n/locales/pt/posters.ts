import type { Translation } from '../../translation';
import type english from '../en/posters';

export default {} satisfies Translation<typeof english>;
