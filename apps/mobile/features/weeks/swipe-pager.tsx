import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const SLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };
const DRAG_FROM = 12;
/** A page turns when the finger, coasting on for this many seconds, gets this far across it. */
const COAST_SECONDS = 0.15;
const TURN_AT = 0.3;

export interface SwipePagerProps {
  /** Any whole number: the pages have no end. */
  page: number;
  onPageChange: (page: number) => void;
  /** A page is inactive while it waits beside the screen or is dragged. */
  renderPage: (page: number, active: boolean) => ReactElement;
}

/** Pages side by side that follow the finger. Both neighbours are drawn, and so loaded, ahead. */
export function SwipePager({
  page,
  onPageChange,
  renderPage,
}: SwipePagerProps): ReactElement {
  const [width, setWidth] = useState(0);
  const [dragging, setDragging] = useState(false);
  // A browser ends a mouse drag with a click, which must find the page still inactive.
  const release = (): void => void setTimeout(() => setDragging(false));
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
      scheduleOnRN(setDragging, true);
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
      if (turn !== 0) scheduleOnRN(onPageChange, page + turn);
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
          {[page - 1, page, page + 1].map((index) => (
            <View
              key={index}
              aria-hidden={index !== page}
              style={[
                index === page ? styles.track : styles.beside,
                { left: `${100 * index}%` },
              ]}
            >
              {renderPage(index, index === page && !dragging)}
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
