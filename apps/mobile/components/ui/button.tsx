import { radius, space, TOUCH_TARGET } from "@yacht-charter/theme";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { Icon, type IconName } from "./icon";
import { themedStyles, usePalette } from "./styles";
import { Tappable } from "./tappable";
import { inkColor, Text, type Ink } from "./text";

type Variant = "primary" | "secondary" | "danger" | "link";

const INK: Record<Variant, Ink> = {
  primary: "onAccent",
  secondary: "text",
  danger: "danger",
  link: "accent",
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** The height of a header's buttons. */
  compact?: boolean;
  /** Takes the free width of its row. */
  grow?: boolean;
  "aria-label"?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  busy = false,
  disabled,
  compact,
  grow,
  ...access
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const ink = INK[variant];
  return (
    <Tappable
      aria-label={access["aria-label"] ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        styles[variant],
        grow && styles.grow,
      ]}
    >
      {busy ? (
        <ActivityIndicator
          aria-hidden
          size="small"
          color={inkColor(colors, ink)}
        />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text
        strong
        variant={compact || variant === "link" ? "small" : "body"}
        color={ink}
        align="center"
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
}

export interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  variant?: Variant;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "secondary",
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], styles.square]}
    >
      <Icon name={icon} color={INK[variant]} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: "transparent",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
  },
  label: { flexShrink: 1 },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
  square: {
    minHeight: TOUCH_TARGET,
    width: TOUCH_TARGET,
    paddingHorizontal: 0,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderColor: colors.border },
  danger: { backgroundColor: colors.tones.danger.fill },
  link: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 0,
    gap: space.xs,
  },
}));
