import { type InferType, object, ref, string } from "yup";

import { MAX_WEAK_SCORE, scorePassword } from "./audit/passwordStrength";

export type BackupPasswordError = "weak" | "mismatch";

/** Unlike the PIN, this password has no lockout: whoever has the file can guess without limit. */
export const backupPasswordSchema = object({
  password: string()
    .defined()
    .test("strength", "weak", (password) => scorePassword(password) > MAX_WEAK_SCORE),
  repeatedPassword: string()
    .defined()
    .oneOf([ref("password")], "mismatch"),
});
export type BackupPasswordValues = InferType<typeof backupPasswordSchema>;
