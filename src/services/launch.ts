import type { Services } from './createServices';
import type { Recovery } from './recovery/Recovery';
import type { Cell } from '../domain/utils/cell';

export type OpenProblem = 'damaged' | 'newer' | 'full' | 'unavailable';

export type Launch =
  | { status: 'opening' }
  | { status: 'ready'; services: Services }
  | { status: 'failed'; problem: Exclude<OpenProblem, 'damaged'>; cause: string }
  | { status: 'failed'; problem: 'damaged'; cause: string; recovery: Recovery };

/** Opens the log and supplies the services over it. */
export interface Launcher {
  state: Cell<Launch>;
  open(): Promise<void>;
  close(): Promise<void>;
}
