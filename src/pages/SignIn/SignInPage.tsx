import { useEffect, useState, type ReactElement } from 'react';
import type { PageProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import { selectIsSignedIn, signInClosed } from '../../reducers/session/slice';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInPage({ navigation }: PageProps<'SignIn'>): ReactElement {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [{ email, isSent }, setProgress] = useState({ email: '', isSent: false });

  useEffect(
    () => navigation.addListener('beforeRemove', () => void dispatch(signInClosed())),
    [navigation, dispatch],
  );
  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  return isSent ? (
    <CodeStep email={email} onChangeEmail={() => setProgress({ email, isSent: false })} />
  ) : (
    <EmailStep
      initialEmail={email}
      onSent={(sentTo) => setProgress({ email: sentTo, isSent: true })}
    />
  );
}
