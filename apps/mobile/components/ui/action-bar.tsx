import { READABLE_WIDTH, space } from "@yacht-charter/theme";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useOnline } from "@/lib/api/connection";
import { Button, type ButtonProps } from "./button";
import { ErrorNotice } from "./notice";
import { themedStyles } from "./styles";

export interface ActionBarProps {
  /** The buttons of the bar fixed at the bottom, side by side. */
  footer?: ReactNode;
  /** A failed save, shown over the buttons, where it cannot scroll out of view. */
  error?: unknown;
}

export function ActionBar({
  footer,
  error,
}: ActionBarProps): ReactElement | null {
  const styles = useStyles();
  if (!footer && !error) return null;
  return (
    <View style={styles.bar}>
      <View style={styles.content}>
        <ErrorNotice error={error} />
        {Boolean(footer) && <View style={styles.buttons}>{footer}</View>}
      </View>
    </View>
  );
}

/** A button that writes. It is disabled offline; the screen's or sheet's banner says why. */
export function SaveButton({ disabled, ...props }: ButtonProps): ReactElement {
  const online = useOnline();
  return <Button grow {...props} disabled={disabled || !online} />;
}

const useStyles = themedStyles((colors) => ({
  bar: {
    backgroundColor: colors.chrome,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  content: {
    width: "100%",
    maxWidth: READABLE_WIDTH,
    alignSelf: "center",
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.md,
  },
  buttons: { flexDirection: "row", alignItems: "center", gap: space.sm },
}));
