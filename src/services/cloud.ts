import type { Work } from './backup';
import type { FilePath } from './files';

export interface CloudCopy {
  /** The schema version of the salon inside. */
  version: number;
  /** A UTC instant, which also names the copy. */
  uploadedAt: string;
  size: number;
}

/** A call that is refused, or cannot get through, rejects with a `BackupError`. */
export interface BackendClient {
  /** Trades Kakao's access token for a session, which goes into the vault. */
  signIn(token: string, work: Work): Promise<void>;
  upload(zip: FilePath, work: Work): Promise<CloudCopy>;
  /** The latest first. */
  listCopies(work: Work): Promise<CloudCopy[]>;
  download(copy: CloudCopy, to: FilePath, work: Work): Promise<void>;
  signOut(work: Work): Promise<void>;
  deleteAccount(work: Work): Promise<void>;
}

/** Holds the backend's session token. */
export interface SessionVault {
  read(): Promise<string | undefined>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface KakaoLogin {
  /** Kakao's access token, or undefined when she backs out. */
  logIn(): Promise<string | undefined>;
  logOut(): Promise<void>;
  /** Takes Topcoat off the list of apps connected to her Kakao account. */
  unlink(): Promise<void>;
}

interface CloudServices {
  backend: BackendClient;
  vault: SessionVault;
  kakao: KakaoLogin;
}

/** Undefined in a build with no server address or no Kakao key. */
export type Cloud = CloudServices | undefined;
