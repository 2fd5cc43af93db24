import type { Translation } from '../../translation';
import type english from '../en/photos';

export default {} satisfies Translation<typeof english>;
