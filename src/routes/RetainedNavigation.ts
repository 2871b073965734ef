import type { NavigationState } from '@react-navigation/native';

import type { RetainedValues } from '../hooks/useRetainedState';

/** Where the owner was and what they had typed, held while the private screens are unmounted. */
export class RetainedNavigation {
  history: NavigationState | undefined;
  readonly values: RetainedValues = new Map();

  readonly remember = (history: NavigationState | undefined): void => {
    this.history = history;
    for (const key of this.values.keys()) {
      if (!history?.routes.some((route) => route.key === key)) this.values.delete(key);
    }
  };
}
