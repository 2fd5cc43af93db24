import { initializeKakaoSDK } from '@react-native-kakao/core';
import { isKakaoTalkLoginAvailable, login, logout, unlink } from '@react-native-kakao/user';

import { createKakaoLogin } from '../../adapters/kakaoLogin';

jest.mock('@react-native-kakao/core', () => ({ initializeKakaoSDK: jest.fn() }));
jest.mock('@react-native-kakao/user', () => ({
  isKakaoTalkLoginAvailable: jest.fn(),
  login: jest.fn(),
  logout: jest.fn(),
  unlink: jest.fn(),
}));

const createSdkError = (code) => Object.assign(new Error(code), { code });

let kakao;
beforeEach(() => {
  jest.resetAllMocks();
  initializeKakaoSDK.mockResolvedValue(undefined);
  isKakaoTalkLoginAvailable.mockResolvedValue(true);
  login.mockResolvedValue({ accessToken: 'access-token' });
  kakao = createKakaoLogin('native-key');
});

test('the SDK is not initialised before its first use', () => {
  expect(initializeKakaoSDK).not.toHaveBeenCalled();
});

test('the SDK is initialised once', async () => {
  await kakao.logIn();
  await kakao.logIn();
  expect(initializeKakaoSDK.mock.calls).toEqual([['native-key']]);
});

test('logIn returns the access token from KakaoTalk', async () => {
  expect(await kakao.logIn()).toBe('access-token');
  expect(login.mock.calls).toEqual([[{ useKakaoAccountLogin: false }]]);
});

test.each(['Cancelled', 'AccessDenied'])('logIn treats %s as a cancellation', async (code) => {
  login.mockRejectedValueOnce(createSdkError(code));
  expect(await kakao.logIn()).toBeUndefined();
});

test('logIn falls back to the web login if KakaoTalk is signed out', async () => {
  login.mockRejectedValueOnce(createSdkError('Unknown'));
  expect(await kakao.logIn()).toBe('access-token');
  expect(login).toHaveBeenLastCalledWith({ useKakaoAccountLogin: true });
});

test('logIn does not repeat a failed web login if KakaoTalk is not installed', async () => {
  isKakaoTalkLoginAvailable.mockResolvedValue(false);
  login.mockRejectedValueOnce(createSdkError('Misconfigured'));
  await expect(kakao.logIn()).rejects.toThrow('Misconfigured');
});

test.each([
  ['logOut', logout],
  ['unlink', unlink],
])(
  '%s initialises the SDK, since it may be the first call after a launch',
  async (method, sdkFunction) => {
    await kakao[method]();
    expect(initializeKakaoSDK).toHaveBeenCalled();
    expect(sdkFunction).toHaveBeenCalled();
  },
);
