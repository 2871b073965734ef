import { explain, bestEffort } from '../../domain/errors';
import type { PickedFile } from '../../domain/ports/files';
import { createCell } from '../../domain/utils/cell';
import type { Context } from '../context';
import type { PhotoImporter } from '../photos/PhotoImporter';
import type { PhotoPickService } from '../photos/PhotoPickService';
import type { Sweeper } from '../Sweeper';
import type { BackupSummary } from './BackupChecker';
import type { BackupAction, BackupStep } from './backupSteps';
import type { Progress } from './progress';
import { Restore } from './Restore';
import { writeBackup } from './writeBackup';
import type { LockService, Proof } from '../lock/LockService';

class Cancelled extends Error {}

const FAILURES = {
  backup: { message: 'The backup could not be made', detail: 'Please try again.' },
  restore: { message: 'The restore did not finish', detail: 'Please try again.' },
};

/**
 * Runs one backup or restore at a time, and decides who may see it. The work outlives the screen,
 * so a relock loses nothing; it is hidden from then until the owner is back.
 */
export class BackupService {
  private readonly current = createCell<BackupStep | null>(null);
  /** The session in which the owner started the work. */
  private sessionId = 0;
  private cancelled = false;
  private running: Promise<void> = Promise.resolve();
  private stopWaiting: (() => void) | undefined;

  constructor(
    private readonly context: Context,
    private readonly lock: LockService,
    private readonly sweeper: Sweeper,
    private readonly importer: PhotoImporter,
    private readonly picker: PhotoPickService,
  ) {
    lock.state.subscribe(() => {
      const step = this.current.get();
      const offerEnded = step?.kind === 'restored' && !lock.isStillHere(this.sessionId);
      // Setting the same step again makes the screen ask whether it may still see it.
      this.current.set(offerEnded ? { kind: 'restored', offersNewPassword: false } : step);
    });
  }

  readonly subscribe = (listener: () => void): (() => void) => this.current.subscribe(listener);

  readonly step = (): BackupStep | null => {
    const { phase, sessionId } = this.lock.state.get();
    return phase === 'open' || sessionId === this.sessionId ? this.current.get() : null;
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
  async start(action: BackupAction, secret = ''): Promise<void> {
    const { sessionId } = this.lock.state.get();
    const proof = await this.proofFor(action);
    if (proof !== null) await this.lock.prove(proof, secret);

    const kind = this.current.get()?.kind;
    if (action === 'restore' && (kind === 'checking' || kind === 'checked')) {
      this.sessionId = sessionId;
      return this.current.set(this.current.get());
    }
    await this.dismiss();
    const picked = action === 'restore' ? await this.context.exchange.pick() : undefined;
    if (picked === null || this.current.get() !== null) return;

    this.sessionId = sessionId;
    this.cancelled = false;
    this.current.set({ kind: picked ? 'checking' : 'writing', percent: 0 });
    this.running = bestEffort(this.sweeper.sweep())
      .then(() => (picked ? this.restore(picked) : this.backUp()))
      .catch((error: unknown) => {
        if (error instanceof Cancelled) return;
        this.current.set({ kind: 'failed', failure: explain(error, FAILURES[action]) });
      });
  }

  async share(): Promise<void> {
    const step = this.step();
    if (step?.kind === 'written')
      await this.context.exchange.share(step.file.uri, 'application/json');
  }

  /** True once the copy is there at its full size. */
  async saveToFolder(): Promise<boolean> {
    const step = this.step();
    const { saveToFolder } = this.context.exchange;
    return step?.kind === 'written' && saveToFolder !== undefined && saveToFolder(step.file.uri);
  }

  async replaceData(): Promise<void> {
    if (this.step()?.kind !== 'checked') return;
    this.current.set({ kind: 'replacing' });
    this.stopWaiting?.();
    await this.running;
  }

  /** Cancels the work, or closes its result. A switch that has begun runs to its end. */
  async dismiss(): Promise<void> {
    if (this.current.get()?.kind === 'replacing') return this.running;
    this.cancelled = true;
    this.stopWaiting?.();
    await this.running;
    this.current.set(null);
  }

  private async backUp(): Promise<void> {
    // After a cold launch, picked photos would otherwise wait for the unlock.
    await bestEffort(this.picker.recover());
    await this.importer.idle();
    const file = await this.sweeper.keepAwayDuring(() =>
      writeBackup(this.context, this.importer.imports.get(), this.progress('writing')),
    );
    this.current.set({ kind: 'written', file });
    // The sheet has its own Share button, which reports a failure.
    if (this.lock.isStillHere(this.sessionId) && !this.cancelled) void bestEffort(this.share());
  }

  private async restore(picked: PickedFile): Promise<void> {
    const restore = new Restore(this.context);
    await this.sweeper.keepAwayDuring(async () => {
      try {
        const summary = await restore.stage(picked, this.progress('checking'));
        await this.waitForConsent(summary);
        await restore.commit(summary);
      } catch (error) {
        await restore.discard();
        throw error;
      }
    });

    const offersNewPassword = this.lock.isStillHere(this.sessionId);
    this.lock.logReplaced('backup');
    this.sessionId = this.lock.state.get().sessionId;
    this.current.set({ kind: 'restored', offersNewPassword });
    await this.importer.abandon();
    await bestEffort(this.sweeper.sweep());
  }

  private async waitForConsent({ createdAt, counts }: BackupSummary): Promise<void> {
    const offer = await this.context.database.read(async ({ archive }) => ({
      createdAt,
      counts,
      jobsChangedSince: await archive.jobsChangedSince(createdAt),
    }));
    if (!this.cancelled) {
      await new Promise<void>((resolve) => {
        this.stopWaiting = resolve;
        this.current.set({ kind: 'checked', offer });
      });
    }
    if (this.cancelled) throw new Cancelled();
  }

  private progress(kind: 'writing' | 'checking'): Progress {
    let shown = 0;
    return async (done) => {
      const percent = Math.floor(done * 100);
      if (percent !== shown) this.current.set({ kind, percent });
      shown = percent;
      await this.context.scheduler.yieldToScreen();
      if (this.cancelled) throw new Cancelled();
    };
  }
}
