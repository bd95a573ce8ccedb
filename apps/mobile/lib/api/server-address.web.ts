/** The server serves the web build itself. */
export function serverAddress(): string {
  return window.location.origin;
}
