import {
  createContext,
  use,
  useImperativeHandle,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from "react";
import {
  ScrollView,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from "react-native";
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { createStore, type Store } from "@/lib/store";
import type { GridFrameProps, PinnedLabelProps } from "./grid-frame-props";
import { useFrameStyles } from "./grid-frame-styles";

/** Only labels this near the left edge follow the scroll, which keeps each frame's work small. */
const NEAR_EDGE = 300;

interface ScrollOffset {
  /** On the UI thread, every frame. */
  exact: SharedValue<number>;
  /** As React last heard of it. */
  reported: Store<number>;
}

const OffsetContext = createContext<ScrollOffset | null>(null);

/** The names scroll natively with the rows. The dates follow the lanes on the UI thread, so neither waits for React. */
export function GridFrame({
  ref,
  width,
  height,
  nameWidth,
  initialX,
  onScroll,
  corner,
  dates,
  names,
  children,
}: GridFrameProps): ReactElement {
  const styles = useFrameStyles();
  const lanes = useAnimatedRef<Animated.ScrollView>();
  const exact = useSharedValue(initialX);
  const [offset] = useState({ exact, reported: createStore(initialX) });
  useImperativeHandle(ref, () => ({
    scrollToX: (x, animated) => lanes.current?.scrollTo({ x, animated }),
  }));

  function report(x: number): void {
    offset.reported.set(x);
    onScroll({ x });
  }
  const followLanes = useAnimatedScrollHandler(({ contentOffset }) => {
    exact.set(contentOffset.x);
    scheduleOnRN(report, contentOffset.x);
  });
  const shifted = useAnimatedStyle(() => ({
    transform: [{ translateX: -exact.get() }],
  }));

  return (
    <View style={styles.fill}>
      <View style={styles.top}>
        <View style={[styles.side, { width: nameWidth }]}>{corner}</View>
        <View style={own.clip}>
          <Animated.View style={[styles.fill, { width }, shifted]}>
            {dates}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        testID="calendar-rows"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          onScroll({ y: nativeEvent.contentOffset.y })
        }
        contentContainerStyle={[styles.row, { height }]}
      >
        <View style={[styles.side, { width: nameWidth }]}>{names}</View>
        <Animated.ScrollView
          ref={lanes}
          testID="calendar-scroller"
          horizontal
          showsHorizontalScrollIndicator={false}
          contentOffset={{ x: initialX, y: 0 }}
          onScroll={followLanes}
          style={styles.lanes}
          contentContainerStyle={{ width, height }}
        >
          <OffsetContext value={offset}>{children}</OffsetContext>
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
}

export function PinnedLabel(props: PinnedLabelProps): ReactElement {
  const { label } = useFrameStyles();
  const { exact, reported } = use(OffsetContext)!;
  const near = useSyncExternalStore(reported.subscribe, () => {
    const scrolledOut = reported.get() - props.left;
    return -NEAR_EDGE < scrolledOut && scrolledOut < props.width + NEAR_EDGE;
  });
  return (
    <View style={own.clip}>
      {near ? (
        <FollowingLabel {...props} offset={exact} />
      ) : (
        <View style={label}>{props.children}</View>
      )}
    </View>
  );
}

function FollowingLabel({
  left,
  offset,
  children,
}: PinnedLabelProps & { offset: SharedValue<number> }): ReactElement {
  const { label } = useFrameStyles();
  const shifted = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(0, offset.get() - left) }],
  }));
  return <Animated.View style={[label, shifted]}>{children}</Animated.View>;
}

/** How far into its target a press landed. */
export function pressX({ nativeEvent }: GestureResponderEvent): number {
  return nativeEvent.locationX ?? 0;
}

const own = StyleSheet.create({ clip: { flex: 1, overflow: "hidden" } });
