import { z } from "zod";
import { problem, requiredText, text } from "./fields";

export const languageSchema = z.enum(["pt", "en"]);
export const LOCALES = { pt: "pt-BR", en: "en-GB" };

export const email = text(254).toLowerCase().regex(z.regexes.email, problem("email_invalid"));

const newPassword = z.string(problem("password_length")).min(8).max(128);
const typedPassword = z.string(problem("required")).min(1).max(128, problem("too_long"));

/** People add spaces and change the case when they copy a code. */
export const mailedCode = requiredText(40).overwrite((code) =>
  code.toUpperCase().replace(/[\s-]/g, ""),
);

export const userSchema = z
  .object({
    uid: z.string(),
    email: z.string(),
    display_name: z.string(),
    is_moderator: z.boolean(),
    company_id: z.string().nullable(),
    company_role: z.enum(["manager", "operator"]).nullable(),
  })
  .meta({ id: "User" });

export const signedInSchema = z
  .object({ access_token: z.string(), refresh_token: z.string(), user: userSchema })
  .meta({ id: "SignedIn" });

export const signUpSchema = z.object({
  email,
  password: newPassword,
  display_name: requiredText(60),
});
export const signInSchema = z.object({ email, password: typedPassword });
export const refreshTokenSchema = z.object({ refresh_token: requiredText(200) });
export const resetRequestSchema = z.object({ email, language: languageSchema.default("pt") });
export const resetConfirmSchema = z.object({ email, code: mailedCode, password: newPassword });
export const deleteAccountSchema = z.object({ password: typedPassword });

export type Language = z.infer<typeof languageSchema>;
export type User = z.infer<typeof userSchema>;
export type SignedIn = z.infer<typeof signedInSchema>;
export type SignUp = z.infer<typeof signUpSchema>;
export type SignIn = z.infer<typeof signInSchema>;
export type ResetRequest = z.infer<typeof resetRequestSchema>;
export type ResetConfirm = z.infer<typeof resetConfirmSchema>;
