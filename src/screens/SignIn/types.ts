import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type SignInParamList = {
  SignInEmail: undefined;
  SignInCode: {email: string};
};

export type SignInStepProps<Name extends keyof SignInParamList> =
  NativeStackScreenProps<SignInParamList, Name>;
