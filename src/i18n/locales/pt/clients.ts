import type { Translation } from '../../translation';
import type english from '../en/clients';

export default {} satisfies Translation<typeof english>;
