import type { BackupAction, BackupStep } from './backupSteps';
import { Restore, restoreOffer } from './Restore';
import { StepRunner, type Run } from './StepRunner';
import { writeBackup } from './writeBackup';
import { bestEffort } from '../../domain/errors';
import { phoneDigits } from '../../domain/fieldRules';
import type { PickedFile } from '../../domain/ports/files';
import type { Context } from '../context';
import type { LockService, Proof } from '../lock/LockService';
import type { PhotoImporter } from '../photos/PhotoImporter';
import type { PhotoPickService } from '../photos/PhotoPickService';
import type { Sweeper } from '../Sweeper';

const FILE_TYPE = 'application/json';
const FILE_GONE: BackupStep = {
  kind: 'failed',
  failure: {
    message: 'That backup file is gone',
    detail:
      'It is kept for a day, or until space runs short. If you did not send it, create another.',
  },
};

/** Who asked for the work, and from where. */
interface Request {
  action: BackupAction;
  sessionId: number;
  whileOpen: boolean;
  forgotPassword: boolean;
}

/**
 * Runs one backup or restore at a time, and decides who may see it. The work outlives the screen,
 * so a relock loses nothing; it is hidden from then until the owner is back.
 */
export class BackupService {
  private readonly runner: StepRunner;
  private request: Request | null = null;

  constructor(
    private readonly context: Context,
    private readonly lock: LockService,
    private readonly sweeper: Sweeper,
    private readonly importer: PhotoImporter,
    private readonly picker: PhotoPickService,
  ) {
    this.runner = new StepRunner(context.scheduler);
    context.database.onCommit(() => void bestEffort(this.review()));
    lock.state.subscribe(() => {
      // Unlocking leads elsewhere, so what was begun from Login would turn up days later.
      if (lock.state.get().phase === 'open' && this.request?.whileOpen === false)
        void this.dismiss();
      // Setting the same step again makes the screen ask whether it may still see it.
      else this.runner.step.set(this.runner.step.get());
    });
  }

  readonly subscribe = (listener: () => void): (() => void) => this.runner.step.subscribe(listener);

  readonly step = (): BackupStep | null => {
    const { phase, sessionId } = this.lock.state.get();
    return phase === 'open' || sessionId === this.request?.sessionId
      ? this.runner.step.get()
      : null;
  };

  /** Whether a relock came between picking a file and answering for it. */
  readonly restoreIsWaiting = (): boolean => {
    const kind = this.runner.step.get()?.kind;
    const unanswered = kind === 'checking' || kind === 'checked' || kind === 'failed';
    return unanswered && this.request?.action === 'restore' && this.step() === null;
  };

  get canSaveToFolder(): boolean {
    return this.context.exchange.saveToFolder !== undefined;
  }

  /** What the action asks for first. Null when it asks for nothing. */
  async proofFor(action: BackupAction): Promise<Proof | null> {
    if (this.lock.state.get().phase === 'open') return null;
    if (action === 'backup') return 'password';
    const hasRecords = await this.context.database.read(({ archive }) => archive.hasRecords());
    return hasRecords ? 'password or mobile number' : null;
  }

  /** Resolves once the work is under way. `step` follows it from there. */
  async start(action: BackupAction, secret = '', forgotPassword = false): Promise<void> {
    const { sessionId, phase } = this.lock.state.get();
    const proof = await this.proofFor(action);
    const owner = proof && (await this.lock.prove(proof, secret));
    const request = {
      action,
      sessionId,
      whileOpen: phase === 'open',
      forgotPassword: forgotPassword || phoneDigits(secret) === owner?.phone,
    };
    if (action === 'restore' && this.restoreIsWaiting()) {
      this.request = { ...request, forgotPassword: request.forgotPassword || this.forgotPassword };
      return this.runner.step.set(this.runner.step.get());
    }

    void this.dismiss();
    const picked = action === 'restore' ? await this.context.exchange.pick() : undefined;
    if (picked === null || this.runner.step.get() !== null) return;
    this.request = request;
    this.runner.start(picked ? 'checking' : 'writing', async (run) => {
      await bestEffort(this.sweeper.sweep());
      await (picked ? this.restore(picked, run) : this.backUp(run, sessionId));
    });
  }

  async share(): Promise<void> {
    const uri = await this.writtenFile();
    if (uri !== null) await this.context.exchange.share(uri, FILE_TYPE);
  }

  /** True once the copy is there at its full size. */
  async saveToFolder(): Promise<boolean> {
    const uri = await this.writtenFile();
    const { saveToFolder } = this.context.exchange;
    return uri !== null && saveToFolder !== undefined && saveToFolder(uri);
  }

  async replaceData(): Promise<void> {
    if (this.step() !== null) await this.runner.agree();
  }

  /** Cancels the work, or closes its result. */
  dismiss(): Promise<void> {
    return this.runner.dismiss();
  }

  /** Locks the log that a restore has put in place, and says that it is complete. */
  announceRestore(ownerIsHere: boolean): void {
    const { forgotPassword } = this;
    this.lock.logRestored(ownerIsHere);
    const { sessionId } = this.lock.state.get();
    this.request = { action: 'restore', sessionId, whileOpen: false, forgotPassword };
    this.runner.step.set({ kind: 'restored', forgotPassword });
  }

  private get forgotPassword(): boolean {
    return this.request?.forgotPassword ?? false;
  }

  private async backUp(run: Run, sessionId: number): Promise<void> {
    // After a cold launch, picked photos would otherwise wait for the unlock.
    await bestEffort(this.picker.recover());
    await this.importer.idle();
    const file = await this.sweeper.keepAwayDuring(() =>
      writeBackup(this.context, this.importer.imports.get(), run.progress),
    );
    run.show({ kind: 'written', file, revision: await this.revision() });
    // The sheet has its own Share button, which reports a failure.
    if (this.lock.isStillHere(sessionId)) {
      void bestEffort(this.context.exchange.share(file.uri, FILE_TYPE));
    }
  }

  private async restore(picked: PickedFile, run: Run): Promise<void> {
    // Replacing rows would keep the damage. The damage screen restores into a new file.
    await this.context.database.read(({ archive }) => archive.verify());
    await this.sweeper.keepAwayDuring(() => new Restore(this.context).run(picked, run));
    this.announceRestore(this.step() !== null);
    await this.importer.abandon();
    await bestEffort(this.sweeper.sweep());
  }

  /** An offer follows the log. A result ends when the log changes or its file goes. */
  private async review(): Promise<void> {
    const step = this.runner.step.get();
    let next = step;
    if (step?.kind === 'checked') next = await restoreOffer(this.context, step.offer);
    if (step?.kind === 'written') {
      if ((await this.revision()) !== step.revision) next = null;
      else if ((await this.context.files.cache.locate(step.file.path)) === null) next = FILE_GONE;
    }
    if (next !== step && this.runner.step.get() === step) this.runner.step.set(next);
  }

  private async writtenFile(): Promise<string | null> {
    await this.review();
    const step = this.step();
    return step?.kind === 'written' ? step.file.uri : null;
  }

  private revision(): Promise<string | null> {
    return this.context.database.read(({ flags }) => flags.get('revision'));
  }
}
