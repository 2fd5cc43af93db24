import type { Translation } from '../../translation';
import type english from '../en/expenses';

export default {} satisfies Translation<typeof english>;
