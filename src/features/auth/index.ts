export { NewPasswordField } from './components/CredentialFields';
export { StepIntroduction } from './components/StepIntroduction';
export { createCurrentPasswordSchema, createNewPasswordSchema } from './domain/authSchemas';
export { parseInviteLink } from './domain/parseInviteLink';
export { useOpenPrivacyPolicy } from './hooks/useOpenPrivacyPolicy';
export { authScreens, inviteScreens } from './routes';
export { default as authStrings } from './strings.en.json';
