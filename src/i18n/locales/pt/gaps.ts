import type { Translation } from '../../translation';
import type english from '../en/gaps';

export default {} satisfies Translation<typeof english>;
