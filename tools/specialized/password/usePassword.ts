import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { PasswordPolicy } from '@/lib/password/characterSets';
import { generatePassword } from '@/lib/password/generatePassword';

/** Keeps a password for `policy` in component state only. Without a policy, the password is null. */
export function usePassword(policy: PasswordPolicy | null) {
  const { randomSource } = useServices();
  const policyKey = JSON.stringify(policy);
  const createState = () => ({
    policyKey,
    password: policy && generatePassword(policy, randomSource),
  });
  const [state, setState] = useState(createState);

  // Updating during render means that no frame shows a password of the previous policy.
  if (state.policyKey !== policyKey) setState(createState);

  return { password: state.password, regeneratePassword: () => setState(createState) };
}
