import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, before, test } from 'node:test';

import { createKakaoVerifier } from '../src/auth/kakao';

const CASES = {
  'a-19-digit-id': [
    200,
    '{"id":9007199254740993123,"expires_in":7199,"app_id":1234}',
    { kakaoId: '9007199254740993123' },
  ],
  'another-app': [200, '{"id":7,"expires_in":7199,"app_id":999}', 'rejected'],
  expired: [401, '{"msg":"this access token is already expired","code":-401}', 'rejected'],
  malformed: [400, '{"code":-2}', 'rejected'],
  'a-fault-at-kakao': [400, '{"code":-1}', 'unavailable'],
  'an-outage': [502, '<html>Bad gateway</html>', 'unavailable'],
  'an-answer-with-no-id': [200, '{"app_id":1234}', 'unavailable'],
};

const kakao = createServer(({ url, headers }, response) => {
  const [status, body] = CASES[headers.authorization.replace('Bearer ', '')] ?? [];
  if (status && url === '/v1/user/access_token_info') response.writeHead(status).end(body);
});

const verifier = (timeoutMs) =>
  createKakaoVerifier('1234', { origin: `http://127.0.0.1:${kakao.address().port}`, timeoutMs });

before(() => once(kakao.listen(0, '127.0.0.1'), 'listening').then(() => kakao.unref()));
after(() => kakao.close().closeAllConnections());

for (const [token, [, , verdict]] of Object.entries(CASES)) {
  test(`Kakao's answer for ${token}`, async () => {
    assert.deepEqual(await verifier(60_000)(token), verdict);
  });
}

test('silence from Kakao is an outage, not a bad token', async () => {
  assert.equal(await verifier(100)('never-answered'), 'unavailable');
});
