import type { Context } from './context';
import { Refusal } from '../domain/errors';
import type { Totals } from '../domain/figures';
import { JOBS_PER_STATEMENT, payStatement, type Payee, type WorkerPay } from '../domain/payday';
import { periodProblem, type Period } from '../domain/period';
import type { LockService } from './lock/LockService';
import type { Sweeper } from './Sweeper';
import { writeExport } from './writeExport';
import type { TextWriter } from '../domain/ports/files';
import type { PageRequest } from '../domain/ports/repositories';
import type { LoggedJob } from '../domain/records';
import { reportByWorker, reportEntry, reportFileName, reportHeader } from '../domain/report';
import { countOf } from '../domain/text';

const JOBS_PER_WRITE = 300;

function checked(period: Period): Period {
  const problem = periodProblem(period);
  if (problem !== null) throw new Refusal(problem);
  return period;
}

export class StatisticsService {
  constructor(
    private readonly context: Context,
    private readonly lock: LockService,
    private readonly sweeper: Sweeper,
  ) {}

  totals(period: Period): Promise<Totals> {
    return this.context.database.read(({ ledger }) => ledger.totals(checked(period)));
  }

  jobs(period: Period, page: PageRequest, payee?: Payee): Promise<LoggedJob[]> {
    return this.context.database.read(({ ledger }) =>
      ledger.inPeriod(checked(period), page, payee),
    );
  }

  byWorker(period: Period): Promise<WorkerPay[]> {
    return this.context.database.read(({ ledger }) => ledger.payByWorker(checked(period)));
  }

  async shareStatement(period: Period, payee: Payee): Promise<void> {
    const { sessionId } = this.lock.state.get();
    const jobs = await this.jobs(period, { after: null, limit: JOBS_PER_STATEMENT + 1 }, payee);
    if (jobs.length > JOBS_PER_STATEMENT) {
      throw new Refusal(
        `One message holds up to ${countOf(JOBS_PER_STATEMENT, 'job')}`,
        'Choose a shorter period.',
      );
    }
    if (this.lock.isStillHere(sessionId))
      await this.context.otherApps.shareText(payStatement(payee, period, jobs));
  }

  async print(period: Period): Promise<void> {
    const { sessionId } = this.lock.state.get();
    const { uri } = await this.sweeper.keepAwayDuring(() =>
      writeExport(this.context, reportFileName(checked(period)), (writer) =>
        this.writeReport(period, writer),
      ),
    );
    // After a relock the share sheet would open over Login.
    if (this.lock.isStillHere(sessionId)) await this.context.exchange.share(uri, 'text/plain');
  }

  private writeReport(period: Period, writer: TextWriter): Promise<void> {
    return this.context.database.read(async ({ ledger }) => {
      await writer.write(reportHeader(period, await ledger.totals(period)));
      await writer.write(reportByWorker(await ledger.payByWorker(period)));
      let after: LoggedJob | null = null;
      do {
        const jobs: LoggedJob[] = await ledger.inPeriod(period, { after, limit: JOBS_PER_WRITE });
        await writer.write(jobs.map(reportEntry).join(''));
        await this.context.scheduler.yieldToScreen();
        after = jobs[JOBS_PER_WRITE - 1] ?? null;
      } while (after !== null);
    });
  }
}
