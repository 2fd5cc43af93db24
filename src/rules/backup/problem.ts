/** Why a backup or a restore stopped. None of these leaves her salon changed. */
export type BackupProblem =
  | {
      code:
        | 'foreign'
        | 'truncated'
        | 'altered'
        | 'newer'
        | 'unsafePath'
        | 'locked'
        | 'several'
        | 'nothingReadable'
        | 'notSetAside'
        | 'notStored'
        | 'offline'
        | 'signedOut'
        | 'loginFailed';
    }
  | { code: 'tooLarge' | 'noSpace'; bytes: number }
  | { code: 'tooManyFiles'; limit: number }
  /** By the server, with its own code and its own words. */
  | { code: 'refused'; reason?: string; message: string };

export class BackupError extends Error {
  override name = 'BackupError';
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, cause?: unknown) {
    super(problem.code, { cause });
    this.problem = problem;
  }
}

export const isProblem = (error: unknown, code: BackupProblem['code']): boolean =>
  error instanceof BackupError && error.problem.code === code;

/** For `.catch`: says what a library's failure means to her. */
export const failAs =
  (problem: BackupProblem) =>
  (cause: unknown): never => {
    throw new BackupError(problem, cause);
  };
