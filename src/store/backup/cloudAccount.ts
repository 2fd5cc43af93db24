import { failAs } from '@/rules/backup/problem';

import type { AppThunk } from '../createStore';
import { callBackend, checkOnline } from './cloudCall';
import { vaultClaimedNote } from './notes';

/** iOS keeps the keychain when an app is deleted, and a new installation must start signed out. */
const claimVault =
  (): AppThunk =>
  async (_dispatch, _getState, { cloud, deviceNotes }) => {
    if (await vaultClaimedNote.read(deviceNotes)) return;
    await cloud?.vault.clear();
    await vaultClaimedNote.write(deviceNotes, 'yes');
  };

export const isSignedIn =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { cloud }) => {
    await dispatch(claimVault());
    return (await cloud?.vault.read()) !== undefined;
  };

/** Uploads nothing: on a new phone, that would put an empty salon ahead of her real one. */
export const signIn =
  (): AppThunk =>
  async (dispatch, _getState, { cloud }) => {
    await dispatch(checkOnline());
    await dispatch(claimVault());
    const token = await cloud?.kakao.logIn().catch(failAs({ code: 'loginFailed' }));
    if (token) await dispatch(callBackend((backend, work) => backend.signIn(token, work)));
  };

/** Works offline too: the phone forgets the session, and the server lets it expire. */
export const signOut =
  (): AppThunk =>
  async (dispatch, _getState, { cloud }) => {
    await dispatch(callBackend((backend, work) => backend.signOut(work))).catch(() => undefined);
    await cloud?.vault.clear();
    void cloud?.kakao.logOut().catch(() => undefined);
  };

export const deleteCloudAccount =
  (): AppThunk =>
  async (dispatch, _getState, { cloud }) => {
    await dispatch(callBackend((backend, work) => backend.deleteAccount(work)));
    await cloud?.vault.clear();
    // Her copies are gone either way, and she can also disconnect the app in Kakao's settings.
    void cloud?.kakao.unlink().catch(() => undefined);
  };
