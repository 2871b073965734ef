import { Refusal } from '../../domain/errors';
import {
  ownerEditRules,
  passwordChangeRules,
  passwordResetRules,
  setupRules,
  type InputOf,
} from '../../domain/formRules';
import { hashPassword, SALT_BYTES } from '../../domain/passwordHash';
import type { Profile } from '../../domain/records';
import { accept } from '../../domain/validation';
import { timestamp, type Context } from '../context';
import type { LockService } from './LockService';

export type OwnerDetails = Pick<Profile, 'name' | 'phone'>;

/** The owner's name, number and password. */
export class OwnerService {
  constructor(
    private readonly context: Context,
    private readonly lock: LockService,
  ) {}

  async details(): Promise<OwnerDetails | null> {
    const owner = await this.context.database.read(({ profile }) => profile.get());
    return owner && { name: owner.name, phone: owner.phone };
  }

  async setUp(input: InputOf<typeof setupRules>): Promise<void> {
    const { name, phone, password } = accept(setupRules, input);
    const secret = await this.saltAndHash(password);
    await this.lock.claim({ name, phone, ...secret, createdAt: timestamp(this.context) });
  }

  async edit(input: InputOf<typeof ownerEditRules>): Promise<void> {
    const { name, phone, current } = accept(ownerEditRules, input);
    await this.save({ ...(await this.lock.prove('password', current)), name, phone });
  }

  async changePassword(input: InputOf<typeof passwordChangeRules>): Promise<void> {
    const { current, password } = accept(passwordChangeRules, input);
    const owner = await this.lock.prove('password', current);
    await this.save({ ...owner, ...(await this.saltAndHash(password)) });
  }

  /** Without this, a restore would bring back the password that was forgotten. */
  async resetPasswordAfterRestore(input: InputOf<typeof passwordResetRules>): Promise<void> {
    const { phone, password } = accept(passwordResetRules, input);
    if (!this.lock.state.get().offersNewPassword) {
      throw new Refusal('A new password can be set only straight after a restore');
    }
    const owner = await this.lock.prove('mobile number', phone);
    await this.lock.resetPassword({ ...owner, ...(await this.saltAndHash(password)) });
  }

  private async saltAndHash(password: string): Promise<Pick<Profile, 'salt' | 'passwordHash'>> {
    await this.context.scheduler.afterPaint();
    const salt = this.context.random.hex(SALT_BYTES);
    return { salt, passwordHash: hashPassword(password, salt) };
  }

  private save(owner: Profile): Promise<void> {
    return this.context.database.write(({ profile }) => profile.put(owner));
  }
}
