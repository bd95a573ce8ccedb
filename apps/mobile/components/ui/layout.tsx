import { radius, space, TOUCH_TARGET } from "@yacht-charter/theme";
import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Button } from "./button";
import { themedStyles } from "./styles";
import { Tappable } from "./tappable";
import { Text } from "./text";

interface BoxProps {
  children?: ReactNode;
  gap?: keyof typeof space;
  style?: StyleProp<ViewStyle>;
}

export function Column({
  children,
  gap = "md",
  style,
}: BoxProps): ReactElement {
  return <View style={[{ gap: space[gap] }, style]}>{children}</View>;
}

/** Side by side and centred. `spread` pushes the ends apart. */
export function Inline({
  children,
  gap = "sm",
  style,
  spread,
  wrap,
}: BoxProps & { spread?: boolean; wrap?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.inline,
        { gap: space[gap] },
        spread && styles.spread,
        wrap && styles.wrap,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const keyOf = (child: ReactNode, index: number): string | number =>
  (isValidElement(child) ? child.key : null) ?? index;

/** Side by side in equal widths, for fields and tiles. */
export function Split({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.split}>
      {Children.toArray(children).map((child, index) => (
        <View key={keyOf(child, index)} style={styles.share}>
          {child}
        </View>
      ))}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

export interface CardProps extends BoxProps {
  /** The filled card that leads a money screen. Its text takes the colour `onHero`. */
  hero?: boolean;
  onPress?: () => void;
  "aria-label"?: string;
}

export function Card({
  gap = "sm",
  hero,
  style,
  onPress,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  const look = [styles.card, { gap: space[gap] }, hero && styles.hero, style];
  return onPress ? (
    <Tappable {...props} onPress={() => onPress()} style={look} />
  ) : (
    <View {...props} style={look} />
  );
}

/** A card of rows with a line between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.rows]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={keyOf(child, index)}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void; disabled?: boolean };
  children?: ReactNode;
}

export function Section({
  title,
  action,
  children,
}: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <Inline spread style={action ? styles.headWithAction : styles.head}>
        <Text
          role="heading"
          aria-level={2}
          variant="label"
          style={styles.share}
        >
          {title}
        </Text>
        {action && <Button variant="link" {...action} />}
      </Inline>
      {children}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  inline: { flexDirection: "row", alignItems: "center" },
  spread: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap" },
  split: { flexDirection: "row", gap: space.sm },
  share: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.border },
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  hero: { backgroundColor: colors.hero, borderColor: colors.hero },
  rows: { paddingVertical: space.xs },
  head: { marginTop: space.xs },
  // The action keeps a full touch target without pushing the label away from its card.
  headWithAction: {
    minHeight: TOUCH_TARGET,
    marginTop: -space.sm,
    marginBottom: -space.sm,
  },
}));
