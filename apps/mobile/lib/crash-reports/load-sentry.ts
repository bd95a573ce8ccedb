export type SentrySdk = typeof import("@sentry/react-native");

/** Without a DSN, none of the SDK's code runs. */
export async function loadSentry(): Promise<SentrySdk> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require("@sentry/react-native");
}
