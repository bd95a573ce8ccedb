import type { ReactElement, ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { feedback } from "./styles";

export interface TappableProps extends Omit<
  PressableProps,
  "style" | "children"
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button with no look of its own, which shows that it is pressed or disabled. */
export function Tappable({ style, ...props }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        style,
        pressed && feedback.pressed,
        props.disabled && feedback.disabled,
      ]}
    />
  );
}
