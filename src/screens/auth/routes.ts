import type { ScreenMap } from '@/navigation/screenMap';

import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export interface AuthRoutes {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
}

export const authScreens: ScreenMap<AuthRoutes> = {
  SignIn: { component: SignInScreen },
  SignUp: { component: SignUpScreen },
  ResetPassword: { component: ResetPasswordScreen },
};
