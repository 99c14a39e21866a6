import { refusalStatus, type RefusalCode } from '@fba/core/api/refusals';

/** What a refused call looks like, for `toMatchObject`. */
export const refusal = (code: RefusalCode, message = /\w/) => ({
  status: refusalStatus[code],
  body: { code, message: expect.stringMatching(message) },
});
