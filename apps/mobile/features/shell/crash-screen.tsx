import { router, type ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { EmptyState, themedStyles } from "@/components/ui";
import { reportError } from "@/lib/crash-reports";
import { homePath } from "@/lib/session";
import { shellText } from "@/lib/strings/shell";

const text = shellText.crash;

export function CrashScreen({
  error,
  retry,
}: ErrorBoundaryProps): ReactElement {
  const styles = useStyles();
  useEffect(() => reportError(error), [error]);

  function startOver(): void {
    if (router.canDismiss()) router.dismissAll();
    router.navigate(homePath());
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
