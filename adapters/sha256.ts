import { Buffer } from 'buffer';

import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

export const sha256 = async (bytes: Uint8Array): Promise<string> =>
  Buffer.from(await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource)).toString('hex');
