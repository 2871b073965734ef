import type { BackupStep, Working } from './backupSteps';
import type { Progress } from './progress';
import { explain } from '../../domain/errors';
import type { Scheduler } from '../../domain/ports/device';
import { createCell } from '../../domain/utils/cell';
import { createQueue } from '../../domain/utils/queue';

class Cancelled extends Error {}

const FAILURES: Record<Working, string> = {
  writing: 'The backup could not be made',
  checking: 'The restore did not finish',
  repairing: 'The repair did not finish',
};

/** How the work talks to the user. Each call throws once the user has cancelled. */
export interface Run {
  progress: Progress;
  show: (step: BackupStep) => void;
  /** Resolves once the user has agreed. */
  ask: (offer: BackupStep) => Promise<void>;
}

/** Runs long work one piece at a time, and holds the step that it has reached. */
export class StepRunner {
  readonly step = createCell<BackupStep | null>(null);
  private readonly inOrder = createQueue();
  private wanted: Run | null = null;
  private answer: (() => void) | null = null;

  constructor(private readonly scheduler: Scheduler) {}

  /** Does nothing while a step is showing, so a double tap starts once. */
  start(kind: Working, work: (run: Run) => Promise<void>): void {
    if (this.step.get() !== null) return;
    const run = this.createRun(kind);
    this.wanted = run;
    run.show({ kind, percent: 0 });
    void this.inOrder(() =>
      run
        .progress(0)
        .then(() => work(run))
        .catch((error: unknown) => {
          if (error instanceof Cancelled) return;
          const failure = explain(error, { message: FAILURES[kind], detail: 'Please try again.' });
          if (this.wanted === run) run.show({ kind: 'failed', failure });
        }),
    );
  }

  /** Says yes to the offer that is showing, and waits for the work to end. */
  async agree(): Promise<void> {
    if (this.answer === null || this.wanted === null) return;
    this.answer();
    this.step.set({ kind: 'replacing' });
    await this.idle();
  }

  /** Closes the step at once, and waits for the clean-up. A switch that has begun runs to its end. */
  dismiss(): Promise<void> {
    if (this.step.get()?.kind !== 'replacing') {
      this.wanted = null;
      this.answer?.();
      this.step.set(null);
    }
    return this.idle();
  }

  private idle(): Promise<void> {
    return this.inOrder(() => Promise.resolve());
  }

  private createRun(kind: Working): Run {
    let shown = 0;
    const stopIfCancelled = (): void => {
      if (this.wanted !== run) throw new Cancelled();
    };
    const run: Run = {
      show: (step) => {
        stopIfCancelled();
        this.step.set(step);
      },
      progress: async (done) => {
        const percent = Math.floor(done * 100);
        if (percent !== shown) run.show({ kind, percent });
        shown = percent;
        await this.scheduler.yieldToScreen();
        stopIfCancelled();
      },
      ask: async (offer) => {
        await new Promise<void>((resolve) => {
          this.answer = resolve;
          run.show(offer);
        }).finally(() => (this.answer = null));
        stopIfCancelled();
      },
    };
    return run;
  }
}
