import type { Me } from '@tackle/core';
import type { ReactNode } from 'react';
import { useMeQuery, useSubject } from '@/data/account';
import { Loaded } from '@/ui/states';
import { SignIn } from './sign-in';
import { Welcome } from './welcome';

interface WithAccountProps {
  /** Offered beside the sign-in button. */
  alternative?: ReactNode;
  children(me: Me): ReactNode;
}

/** Shows Sign-in in place of its children, so that signing in leaves the user where they wanted to be. */
export function WithAccount({ alternative, children }: WithAccountProps) {
  const subject = useSubject();
  const me = useMeQuery();
  if (subject === null) return <SignIn alternative={alternative} />;
  return (
    <Loaded key={subject} query={me}>
      {(user) => (user.profileComplete ? children(user) : <Welcome />)}
    </Loaded>
  );
}
