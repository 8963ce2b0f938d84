import { useState } from 'react';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen() {
  const [email, setEmail] = useState('');
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);
  return codeRecipient !== null ? (
    <CodeStep email={codeRecipient} onChangeEmail={() => setCodeRecipient(null)} />
  ) : (
    <EmailStep email={email} onChangeEmail={setEmail} onCodeSent={setCodeRecipient} />
  );
}
