import { QueryClientProvider } from "@tanstack/react-query";
import { dark } from "@yacht-charter/theme";
import {
  DarkTheme,
  DefaultTheme,
  SplashScreen,
  Stack,
  ThemeProvider,
} from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { OverlayHost, usePalette } from "@/components/ui";
import { queryClient } from "@/lib/api";
import { buildSettings } from "@/lib/build-settings";
import { startCrashReports } from "@/lib/crash-reports";
import { useFollowedLink, useSession } from "@/lib/session";
import { useStartup } from "./use-startup";

startCrashReports(buildSettings().sentryDsn);
void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement {
  const ready = useStartup();
  const colors = usePalette();
  const { page } = colors;
  const theme = colors === dark ? DarkTheme : DefaultTheme;
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: page }}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider
          value={{ ...theme, colors: { ...theme.colors, background: page } }}
        >
          <StatusBar style="auto" />
          {ready && <GuardedStack />}
          <OverlayHost />
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}

/** A route that is closed gives way to the first one that is open. */
function GuardedStack(): ReactElement {
  const { me, membership } = useSession();
  useFollowedLink();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={membership !== null}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={me !== null}>
        <Stack.Screen name="create-company" />
        <Stack.Screen name="delete-account" />
      </Stack.Protected>
      <Stack.Protected guard={me === null}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
