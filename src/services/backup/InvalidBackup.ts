import { Refusal } from '../../domain/errors';

export class InvalidBackup extends Refusal {
  constructor(cause: string) {
    super('Not a valid backup', cause);
  }
}

export class ChangedBackup extends InvalidBackup {
  constructor(part: string) {
    super(`${part} changed after the backup was made. Copy or send the original file again.`);
  }
}
