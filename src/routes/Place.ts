import type { NavigationState } from '@react-navigation/native';

import type { KeptValues } from '../hooks/useKept';

/** Where the owner was and what they had typed, held while the private screens are unmounted. */
export class Place {
  history: NavigationState | undefined;
  readonly kept: KeptValues = new Map();

  readonly remember = (history: NavigationState | undefined): void => {
    this.history = history;
    for (const key of this.kept.keys()) {
      if (!history?.routes.some((route) => route.key === key)) this.kept.delete(key);
    }
  };
}
