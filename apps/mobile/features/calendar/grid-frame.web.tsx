import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type ReactElement,
} from "react";
import {
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewStyle,
} from "react-native";
import { calendarText } from "@/lib/strings/calendar";
import type { GridFrameProps } from "./grid-frame-props";
import { useFrameStyles } from "./grid-frame-styles";

/** One browser scroller with sticky edges: touch, wheel, trackpad and keys all move it with no script. */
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
  const scroller = useRef<HTMLDivElement>(null);
  const place = useRef({ x: initialX, y: 0 });
  useImperativeHandle(ref, () => ({
    scrollToX(x, animated) {
      place.current.x = x;
      scroller.current?.scrollTo({
        left: x,
        behavior: animated ? "smooth" : "instant",
      });
    },
  }));
  // Behind another screen it has no size and cannot scroll, so it takes its place whenever it gets one.
  useLayoutEffect(() => {
    const element = scroller.current!;
    const sized = new ResizeObserver(() =>
      element.scrollTo(place.current.x, place.current.y),
    );
    sized.observe(element);
    return () => sized.disconnect();
  }, []);

  function report({ clientWidth, scrollLeft, scrollTop }: HTMLElement): void {
    if (clientWidth === 0) return;
    place.current = { x: scrollLeft, y: scrollTop };
    onScroll(place.current);
  }

  const side = [styles.side, own.stickLeft, { width: nameWidth }];
  return (
    <div
      ref={scroller}
      data-testid="calendar-scroller"
      role="region"
      aria-label={calendarText.grid}
      tabIndex={0}
      onScroll={(event) => report(event.currentTarget)}
      style={SCROLLER}
    >
      <View style={{ width: nameWidth + width }}>
        <View style={[styles.top, own.stickTop]}>
          <View style={side}>{corner}</View>
          <View style={styles.fill}>{dates}</View>
        </View>
        <View style={[styles.row, { height }]}>
          <View style={side}>{names}</View>
          <View style={[styles.fill, styles.lanes]}>{children}</View>
        </View>
      </View>
    </div>
  );
}

/** How far into its target a press landed. A key press has no position. */
export function pressX({ nativeEvent }: GestureResponderEvent): number {
  return nativeEvent instanceof MouseEvent && nativeEvent.detail > 0
    ? nativeEvent.offsetX
    : 0;
}

const SCROLLER: CSSProperties = {
  position: "absolute",
  inset: 0,
  overflow: "auto",
  // A sideways swipe must not turn into the browser's Back.
  overscrollBehavior: "none",
  overflowAnchor: "none",
  scrollbarWidth: "thin",
};

// React Native's types lack this CSS value, which react-native-web passes on.
const sticky = { position: "sticky" } as unknown as ViewStyle;

const own = StyleSheet.create({
  stickTop: { ...sticky, top: 0, zIndex: 2 },
  stickLeft: { ...sticky, left: 0, zIndex: 1 },
});
