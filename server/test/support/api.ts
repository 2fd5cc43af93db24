import { createHash, randomBytes, randomInt } from 'node:crypto';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

export const zipOf = (size) => Buffer.concat([Buffer.from('PK\x03\x04'), randomBytes(size - 4)]);

export const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex');

export const postJson = (url, body) =>
  fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });

export const outcomeOf = async (answer) => {
  const response = await answer;
  return `${response.status} ${(await response.json()).code}`;
};

/** For what the server does after it has answered. */
export async function eventually(check) {
  for (let triesLeft = 300; ; triesLeft--) {
    try {
      return await check();
    } catch (error) {
      if (triesLeft === 0) throw error;
      await setTimeout(100);
    }
  }
}

export async function signIn(url, kakaoId = String(randomInt(2 ** 47))) {
  const answer = await postJson(`${url}/auth/kakao`, { accessToken: `test-login-${kakaoId}` });
  const { token } = await answer.json();
  const session = { authorization: `Bearer ${token}` };
  const zipHeaders = { ...session, 'content-type': 'application/zip', 'x-backup-version': '1' };
  const call = (method, path) => fetch(url + path, { method, headers: session });
  return {
    kakaoId,
    token,
    call,
    upload: (body, headers = {}) =>
      fetch(`${url}/backup`, { method: 'PUT', body, headers: { ...zipHeaders, ...headers } }),
    copies: async () => (await (await call('GET', '/backups')).json()).copies,
    downloadHash: async (query = '') =>
      hashOf(Buffer.from(await (await call('GET', `/backup${query}`)).arrayBuffer())),
    /** An upload whose bytes the test sends itself. */
    startUpload(size) {
      const headers = { ...zipHeaders, ...(size && { 'content-length': size }) };
      const stream = request(`${url}/backup`, { method: 'PUT', headers });
      const answer = new Promise((resolve) => {
        stream.on('response', (response) => resolve(json(response)));
        stream.on('error', () => resolve(undefined));
      });
      stream.flushHeaders();
      return { stream, answer };
    },
  };
}
