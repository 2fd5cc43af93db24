import type { Translation } from '../../translation';
import type english from '../en/about';

export default {} satisfies Translation<typeof english>;
