import { useImperativeHandle, type ReactElement } from "react";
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
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { GridFrameProps } from "./grid-frame-props";
import { useFrameStyles } from "./grid-frame-styles";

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
  const offset = useSharedValue(initialX);
  useImperativeHandle(ref, () => ({
    scrollToX: (x, animated) => lanes.current?.scrollTo({ x, animated }),
  }));

  const followLanes = useAnimatedScrollHandler(({ contentOffset }) => {
    offset.set(contentOffset.x);
    scheduleOnRN(onScroll, { x: contentOffset.x });
  });
  const shifted = useAnimatedStyle(() => ({
    transform: [{ translateX: -offset.get() }],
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
          {children}
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
}

/** How far into its target a press landed. */
export function pressX({ nativeEvent }: GestureResponderEvent): number {
  return nativeEvent.locationX ?? 0;
}

const own = StyleSheet.create({ clip: { flex: 1, overflow: "hidden" } });
