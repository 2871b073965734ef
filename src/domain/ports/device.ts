import type { ClockReading } from '../lockMachine';
import type { DatabaseFile } from './database';
import type { FileExchange, Files } from './files';
import type { PhotoPicker, PhotoResizer } from './photos';

export interface Clock {
  /** The wall clock in milliseconds, which the user can set. */
  now(): number;
  /** Milliseconds that only go forward, though they may stop while the phone sleeps. */
  monotonic(): number;
}

export interface Scheduler {
  /** Resolves once what is now on screen has been drawn. */
  afterPaint(): Promise<void>;
  /** Lets waiting taps and redraws run. */
  yieldToScreen(): Promise<void>;
}

interface Randomness {
  uuid(): string;
  hex(bytes: number): string;
}

export interface Presence {
  /** Reports each move between background and foreground. System prompts are not a move. */
  subscribe(listener: (appState: 'background' | 'foreground') => void): () => void;
}

interface DepartureStore {
  save(departure: ClockReading): Promise<void>;
  load(): Promise<ClockReading | null>;
}

export interface ScreenPrivacy {
  /** True where hiding the app switcher's picture also blocks screenshots. */
  blocksScreenshots: boolean;
  apply(allowScreenshots: boolean): Promise<void>;
}

export interface OtherApps {
  /** Opens the share sheet with a message, not a file. */
  shareText(text: string): Promise<void>;
  /** Opens the phone app with the number filled in. The user starts the call. */
  dial(digits: string): Promise<void>;
}

/** All that the app needs from the phone. */
export interface Device {
  databaseFile: DatabaseFile;
  files: Files;
  exchange: FileExchange;
  otherApps: OtherApps;
  photoPicker: PhotoPicker;
  resizePhoto: PhotoResizer;
  clock: Clock;
  scheduler: Scheduler;
  random: Randomness;
  /** Of the text's UTF-8, in hex. */
  sha256: (text: string) => Promise<string>;
  presence: Presence;
  departures: DepartureStore;
  privacy: ScreenPrivacy;
}
