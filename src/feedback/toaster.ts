import { createContext, useContext } from 'react';

import { haptics } from './haptics';
import { reportError } from '../domain/errors';
import { createCell, type Cell } from '../domain/utils/cell';

type Undo = () => Promise<unknown>;

export interface ToastMessage {
  text: string;
  onUndo: (() => void) | undefined;
  /** The screen that it belongs to. */
  routeKey: string | undefined;
  visible: boolean;
}

export interface Toaster {
  latest: Cell<ToastMessage | null>;
  /**
   * Confirms a finished change on the screen in front, so navigate first. With `undo`, the text
   * names what that would take back. Failures stay on the screen in a notice.
   */
  show: (text: string, undo?: Undo) => void;
  hide: () => void;
  /** Call it after each navigation. */
  hideIfLeft: () => void;
}

export function createToaster(currentRouteKey: () => string | undefined): Toaster {
  const latest = createCell<ToastMessage | null>(null);

  function hide(): void {
    const toast = latest.get();
    if (toast?.visible) latest.set({ ...toast, visible: false });
  }

  function raise(text: string, undo?: Undo): void {
    const onUndo =
      undo &&
      ((): void => {
        hide();
        undo().then(
          () => raise('Change undone'),
          (error: unknown) => {
            reportError(error);
            raise('That could not be undone', undo);
          },
        );
      });
    latest.set({ text, onUndo, routeKey: currentRouteKey(), visible: true });
  }

  return {
    latest,
    hide,
    show: (text, undo) => {
      haptics.saved();
      raise(text, undo);
    },
    hideIfLeft: () => {
      if (latest.get()?.routeKey !== currentRouteKey()) hide();
    },
  };
}

/** Each stack has its own, so a change that ends after a relock is never named on Login. */
export const ToasterContext = createContext(createToaster(() => undefined));

export function useToaster(): Toaster {
  return useContext(ToasterContext);
}
