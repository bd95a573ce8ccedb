import type { ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { EmptyState, themedStyles } from "@/components/ui";
import { reportError } from "@/lib/crash-reports";
import { shellText } from "@/lib/strings/shell";
import { goHome } from "./go-home";

const text = shellText.crash;

export function CrashScreen({
  error,
  retry,
}: ErrorBoundaryProps): ReactElement {
  const styles = useStyles();
  useEffect(() => reportError(error), [error]);

  function startOver(): void {
    goHome();
    void retry();
  }

  return (
    <View style={styles.page}>
      <EmptyState
        icon="warning-outline"
        title={text.title}
        message={text.message}
        action={{ label: text.home, onPress: startOver }}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
