import SignInScreen from '../../screens/auth/SignInScreen';
import SignUpScreen from '../../screens/auth/SignUpScreen';

export const ACCOUNT_ROUTES = [
  {kind: 'signedOut', name: 'SignIn', component: SignInScreen, path: 'sign-in'},
  {kind: 'signedOut', name: 'SignUp', component: SignUpScreen, path: 'sign-up'},
];
