import { useState } from 'react';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen() {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  return isCodeSent ? (
    <CodeStep email={email.trim().toLowerCase()} onChangeEmail={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep email={email} onChangeEmail={setEmail} onCodeSent={() => setIsCodeSent(true)} />
  );
}
