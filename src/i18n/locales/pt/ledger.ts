import type { Translation } from '../../translation';
import type english from '../en/ledger';

export default {} satisfies Translation<typeof english>;
