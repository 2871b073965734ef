import { bestEffort } from '../../domain/errors';
import { createCell } from '../../domain/utils/cell';
import type { Context } from '../context';

/** Whether Login opens the number pad. It is read at launch, so the right keyboard comes up first. */
export class NumberPadService {
  readonly isOn = createCell(false);

  constructor(private readonly context: Context) {}

  async load(): Promise<void> {
    this.isOn.set(
      (await this.context.database.read(({ flags }) => flags.get('numberPad'))) !== null,
    );
  }

  /** It switches even if that cannot be stored, or a full phone could leave only digits to type. */
  toggle(): void {
    const isOn = !this.isOn.get();
    this.isOn.set(isOn);
    void bestEffort(
      this.context.database.writeQuietly(({ flags }) =>
        flags.set('numberPad', isOn ? 'yes' : null),
      ),
    );
  }
}
