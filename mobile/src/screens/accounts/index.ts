export { CreateOrganisationScreen } from './CreateOrganisationScreen';
export { CreateOrJoinScreen } from './CreateOrJoinScreen';
export { JoinScreen } from './JoinScreen';
export { MagicLinkScreen } from './MagicLinkScreen';
export { ResetPasswordScreen } from './ResetPasswordScreen';
export { SignInScreen } from './SignInScreen';
export { WelcomeScreen } from './WelcomeScreen';
