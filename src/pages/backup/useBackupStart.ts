import { useState } from 'react';

import { useAction, type Action } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { BackupAction } from '../../services/backup/backupSteps';
import type { Proof } from '../../services/lock/LockService';

export interface ProofRequest {
  action: BackupAction;
  proof: Proof;
  forgotPassword: boolean;
}

interface BackupStart extends Pick<Action, 'failure'> {
  /** Starts the action, or asks first for what it needs while locked. */
  begin: (action: BackupAction) => void;
  request: ProofRequest | null;
  closeRequest: () => void;
}

export const NOT_STARTED = { message: 'That could not be started', detail: 'Please try again.' };

export function useBackupStart(forgotPassword: boolean): BackupStart {
  const { backup } = useServices();
  const { run, failure } = useAction();
  const [request, setRequest] = useState<ProofRequest | null>(null);
  const begin = (action: BackupAction): void =>
    run(async () => {
      const proof = await backup.proofFor(action);
      if (proof === null) await backup.start(action, '', forgotPassword);
      else setRequest({ action, proof, forgotPassword });
    }, NOT_STARTED);
  return { begin, failure, request, closeRequest: () => setRequest(null) };
}
