import { createHash } from 'node:crypto';
import type { Readable } from 'node:stream';

import { Refusal } from '../http/refusals';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

const cutOff = () => new Refusal(400, 'cut_off', 'The upload ended early.');
const notZip = () => new Refusal(400, 'not_a_zip', 'A backup is a zip file.');

/** Passes an upload on while hashing it. The content fails unless it is a zip of the stated size. */
export function inspectUpload(body: Readable, statedSize: number) {
  const hash = createHash('sha256');

  async function* content() {
    let size = 0;
    try {
      // Destroying the request would take the socket, and with it our answer.
      for await (const chunk of body.iterator({
        destroyOnReturn: false,
      }) as AsyncIterable<Buffer>) {
        const expected = ZIP_SIGNATURE.subarray(size, size + chunk.length);
        if (!expected.equals(chunk.subarray(0, expected.length))) throw notZip();
        size += chunk.length;
        hash.update(chunk);
        yield chunk;
      }
    } catch (error) {
      throw body.readableAborted ? cutOff() : error;
    }
    if (size !== statedSize) throw cutOff();
    if (size < ZIP_SIGNATURE.length) throw notZip();
  }

  return { content: content(), sha256: () => hash.digest('hex') };
}
