import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type RefObject,
} from 'react';
import type { ScrollView, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

const MARGIN = 6;

export interface ScrollArea {
  scrollView: () => ScrollView | null | undefined;
  /** True if the keyboard covers the area, and does not make it shorter. */
  underKeyboard?: boolean;
}

export const ScrollAreaContext = createContext<ScrollArea | null>(null);

/** Gives a ref. Its view is scrolled into sight, by the least distance, at each new `trigger`. */
export function useScrollIntoView(trigger: unknown, roomBelow = MARGIN): RefObject<View | null> {
  const area = useContext(ScrollAreaContext);
  const target = useRef<View>(null);
  const animated = !useReducedMotion();

  const scroll = useEffectEvent(() => {
    const scrollView = area?.scrollView();
    const viewport = scrollView?.getNativeScrollRef();
    if (!viewport || !target.current) return;
    const frame = viewport.getBoundingClientRect();
    const box = target.current.getBoundingClientRect();
    const covered =
      area?.underKeyboard && KeyboardController.isVisible() ? KeyboardController.state().height : 0;
    const pastBottom = box.bottom + roomBelow - (frame.bottom - covered);
    // A view taller than the area shows its top.
    const distance = Math.min(box.top - frame.top, Math.max(0, pastBottom));
    if (distance !== 0) scrollView?.scrollTo({ y: viewport.scrollTop + distance, animated });
  });

  useEffect(() => {
    if (!trigger) return;
    // By the next frame, whatever changed along with it has been laid out too.
    const frame = requestAnimationFrame(() => scroll());
    return () => cancelAnimationFrame(frame);
  }, [trigger]);
  return target;
}
