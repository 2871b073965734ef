/** Reports how much is done, from 0 to 1, and lets the screen draw. Throws once cancelled. */
export type Progress = (done: number) => Promise<void>;
