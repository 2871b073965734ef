import type { Scheduler } from '../domain/ports/device';

// A timer costs up to a frame on a phone, so long work gives way only this often.
const WORK_SLICE_MS = 40;

export function createScheduler(onNextFrame: (callback: () => void) => unknown): Scheduler {
  let sliceStart = performance.now();
  return {
    // A frame callback runs before its frame is drawn, so it takes a second one.
    afterPaint: () => new Promise((resolve) => onNextFrame(() => onNextFrame(() => resolve()))),
    yieldToScreen: async () => {
      if (performance.now() - sliceStart < WORK_SLICE_MS) return;
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStart = performance.now();
    },
  };
}
