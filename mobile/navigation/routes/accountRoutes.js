import AccountScreen from '../../screens/account/AccountScreen';
import CalendarFeedScreen from '../../screens/account/CalendarFeedScreen';
import DeleteAccountScreen from '../../screens/account/DeleteAccountScreen';
import DevicesScreen from '../../screens/account/DevicesScreen';
import EmailFormScreen from '../../screens/account/EmailFormScreen';
import PasswordFormScreen from '../../screens/account/PasswordFormScreen';
import CodeRequestScreen from '../../screens/auth/CodeRequestScreen';
import InviteScreen from '../../screens/auth/InviteScreen';
import PasswordResetScreen from '../../screens/auth/PasswordResetScreen';
import SignInCodeScreen from '../../screens/auth/SignInCodeScreen';
import SignInScreen from '../../screens/auth/SignInScreen';
import SignUpScreen from '../../screens/auth/SignUpScreen';
import VerifyEmailScreen from '../../screens/auth/VerifyEmailScreen';
import DeletePracticeScreen from '../../screens/practice/DeletePracticeScreen';
import PracticeDetailsScreen from '../../screens/practice/PracticeDetailsScreen';

export const ACCOUNT_ROUTES = [
  {kind: 'signedOut', name: 'SignIn', component: SignInScreen, path: 'sign-in'},
  {kind: 'anySession', name: 'SignUp', component: SignUpScreen, path: 'sign-up'},
  {kind: 'anySession', name: 'SignInCodeRequest', component: CodeRequestScreen, path: 'request-code'},
  {kind: 'anySession', name: 'PasswordResetRequest', component: CodeRequestScreen, path: 'forgot-password'},
  // The server's emails link to these four paths.
  {kind: 'anySession', name: 'SignInCode', component: SignInCodeScreen, path: 'sign-in-code'},
  {kind: 'anySession', name: 'PasswordReset', component: PasswordResetScreen, path: 'reset-password'},
  {kind: 'anySession', name: 'VerifyEmail', component: VerifyEmailScreen, path: 'verify-email'},
  {kind: 'anySession', name: 'Invite', component: InviteScreen, path: 'invite'},

  {kind: 'detail', name: 'Account', component: AccountScreen, path: 'account'},
  {kind: 'detail', name: 'Devices', component: DevicesScreen, path: 'devices'},
  {kind: 'detail', name: 'CalendarFeed', component: CalendarFeedScreen, path: 'calendar-feed'},
  {kind: 'modal', name: 'PasswordForm', component: PasswordFormScreen, path: 'password-form'},
  {kind: 'modal', name: 'EmailForm', component: EmailFormScreen, path: 'email-form'},
  {kind: 'modal', name: 'DeleteAccount', component: DeleteAccountScreen, path: 'delete-account'},
  {kind: 'modal', name: 'PracticeDetails', component: PracticeDetailsScreen, path: 'practice-details'},
  {kind: 'modal', name: 'DeletePractice', component: DeletePracticeScreen, path: 'delete-practice'},
];
