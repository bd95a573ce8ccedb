import { CrashScreen } from "@/features/shell/crash-screen";

export { RootLayout as default } from "@/features/shell/root-layout";

/** A screen's crash leaves navigation running. A layout's crash restarts it. */
export const unstable_settings = { screenErrorBoundary: CrashScreen };
export const ErrorBoundary = CrashScreen;
