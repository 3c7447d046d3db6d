import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CodeDelivery } from '../domain/signInCode';

export type SignedOutParamList = {
  SignIn: undefined;
  CodeEntry: CodeDelivery;
  PasswordSignIn: { email: string };
  SetPassword: CodeDelivery;
};

export type SignedOutScreenProps<Name extends keyof SignedOutParamList> =
  NativeStackScreenProps<SignedOutParamList, Name>;
