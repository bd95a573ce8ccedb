import {
  createContext,
  useDeferredValue,
  useEffect,
  useState,
  type ReactElement,
} from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { createStore } from "@/lib/store";

const SLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };
const DRAG_FROM = 12;
/** A page turns when the finger, coasting on for this many seconds, gets this far across it. */
const COAST_SECONDS = 0.15;
const TURN_AT = 0.3;

/** A browser ends a mouse drag with a click. While this is true, what is on a page must ignore it. */
export const Dragging = createContext(createStore(false));

export interface SwipePagerProps {
  /** Any whole number: the pages have no end. */
  page: number;
  /** By 1 or -1. */
  onTurn: (pages: number) => void;
  /** Give a memoised component, or every turn redraws all three pages. */
  renderPage: (page: number) => ReactElement;
}

/** Keeps a browser's focus out. React Native's types lack it, and a phone has no need of it. */
const inertIf = (inert: boolean): object => ({ inert });

/** Pages side by side that follow the finger. Both neighbours are drawn, and so loaded, ahead. */
export function SwipePager({
  page,
  onTurn,
  renderPage,
}: SwipePagerProps): ReactElement {
  const [width, setWidth] = useState(0);
  const [dragging] = useState(() => createStore(false));
  const grab = (): void => dragging.set(true);
  const release = (): void => void setTimeout(() => dragging.set(false));
  // A turn shows a page that is there already, and only then draws the one beyond it.
  const settled = useDeferredValue<number | null>(page, null);
  const drawn = [page - 1, page, page + 1].filter(
    (index) =>
      index === page || (settled !== null && Math.abs(index - settled) <= 1),
  );
  const position = useSharedValue(page);
  const grabbedAt = useSharedValue(page);
  useEffect(() => position.set(withTiming(page, SLIDE)), [page, position]);

  const swipe = Gesture.Pan()
    .withTestId("week-swipe")
    .enabled(width > 0)
    .activeOffsetX([-DRAG_FROM, DRAG_FROM])
    .failOffsetY([-DRAG_FROM, DRAG_FROM])
    .onStart(() => {
      grabbedAt.set(position.get());
      scheduleOnRN(grab);
    })
    .onUpdate(({ translationX }) =>
      position.set(grabbedAt.get() - translationX / width),
    )
    .onEnd(({ translationX, velocityX }, completed) => {
      const pulled = -(translationX + velocityX * COAST_SECONDS) / width;
      const turn =
        completed && Math.abs(pulled) > TURN_AT ? Math.sign(pulled) : 0;
      position.set(withTiming(page + turn, SLIDE));
      scheduleOnRN(release);
      if (turn !== 0) scheduleOnRN(onTurn, turn);
    });
  const slid = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View
        testID="week-pages"
        style={styles.window}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setWidth(layout.width)
        }
      >
        <Animated.View style={[styles.track, slid]}>
          {drawn.map((index) => (
            <View
              key={index}
              aria-hidden={index !== page}
              {...inertIf(index !== page)}
              style={[
                index === page ? styles.track : styles.beside,
                { left: `${100 * index}%` },
              ]}
            >
              <Dragging value={dragging}>{renderPage(index)}</Dragging>
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flexGrow: 1, overflow: "hidden" },
  track: { flexGrow: 1 },
  beside: { position: "absolute", top: 0, width: "100%" },
});
