import type { Services } from './createServices';
import type { Cell } from '../domain/utils/cell';

export type OpenProblem = 'damaged' | 'newer' | 'full' | 'unavailable';

export type Launch =
  | { status: 'opening' }
  | { status: 'ready'; services: Services; startOnRestore: boolean }
  | { status: 'failed'; problem: OpenProblem; cause: string };

/** Opens the log and supplies the services over it. */
export interface Launcher {
  state: Cell<Launch>;
  open(): Promise<void>;
  /** Keeps a damaged log aside and opens an empty one to restore into. */
  startOver(): Promise<void>;
  close(): Promise<void>;
}
