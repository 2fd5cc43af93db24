import type { Translation } from '../../translation';
import type english from '../en/checkout';

export default {} satisfies Translation<typeof english>;
