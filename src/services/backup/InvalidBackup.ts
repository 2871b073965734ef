import { Refusal } from '../../domain/errors';

export class InvalidBackup extends Refusal {
  constructor(cause: string) {
    super('Not a valid backup', cause);
  }
}
