import { email, flag, language, object, secret, text } from './fields.js';

const accountEmail = () =>
  email()
    .required()
    .meta({ canonical: (address) => address.toLowerCase() });
const newPassword = () => secret(200).required().min(8);

export const signInSchema = object({
  email: accountEmail(),
  password: secret(200).required(),
  code: text(40),
  device: text(80),
});
export const signUpSchema = signInSchema.shape({
  password: newPassword(),
  displayName: text(),
  language: language(),
});
export const refreshSchema = object({ refreshToken: secret().required() });
export const forgotPasswordSchema = object({ email: accountEmail() });
export const resetPasswordSchema = object({ code: text().required(), password: newPassword() });
export const changePasswordSchema = object({ currentPassword: secret(200).required(), password: newPassword() });
export const profileSchema = object({ displayName: text().required(), language: language() }).partial();
export const passwordSchema = object({ password: secret(200).required() });
export const leaveSchema = passwordSchema.shape({ closeWorkspace: flag() });
export const codeSchema = object({ code: text(40).required() });
export const bothStepsSchema = passwordSchema.concat(codeSchema);
