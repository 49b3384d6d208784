import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useIsSignedIn } from '@/api/session';

/** Returns a function that opens the sign-in screen, and calls `action` if the user returns signed in. */
export function useActionAfterSignIn<Input = void>(action: (input: Input) => void): (input: Input) => void {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const pendingCallRef = useRef<{ input: Input } | null>(null);

  const handleFocus = useEffectEvent(() => {
    if (pendingCallRef.current && isSignedIn) {
      action(pendingCallRef.current.input);
    }
    pendingCallRef.current = null;
  });
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);

  return function openSignIn(input) {
    pendingCallRef.current = { input };
    navigation.navigate('SignIn');
  };
}
