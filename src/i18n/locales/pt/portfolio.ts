import type { Translation } from '../../translation';
import type english from '../en/portfolio';

export default {} satisfies Translation<typeof english>;
