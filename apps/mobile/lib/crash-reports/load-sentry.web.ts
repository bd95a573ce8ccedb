/** The SDK is a file of its own, which only a build with a DSN downloads. */
export function loadSentry(): Promise<typeof import("@sentry/react-native")> {
  return import("@sentry/react-native");
}
