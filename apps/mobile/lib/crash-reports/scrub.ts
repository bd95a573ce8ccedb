import type { ErrorEvent, Exception } from "@sentry/react-native";

const withoutQuery = (url: string | undefined): string | undefined =>
  url?.replace(/[?#].*/s, "");

/** An error's message may quote what someone typed, so only its type and stack are kept. */
function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
    stacktrace: stacktrace && {
      frames: stacktrace.frames?.map((frame) => ({
        function: frame.function,
        filename: withoutQuery(frame.filename),
        lineno: frame.lineno,
        colno: frame.colno,
        in_app: frame.in_app,
      })),
    },
  };
}

/** Copies only what is known to be impersonal, so a field that a later SDK adds is left out too. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { route, status, code } = event.tags ?? {};
  const { os, device } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      os: { name: os?.name, version: os?.version },
      device: { model: device?.model },
    },
    exception: event.exception && {
      values: event.exception.values?.map(scrubException),
    },
    ...(route && {
      message: [route, status, code].join(" "),
      tags: { route, status, code },
      fingerprint: event.fingerprint,
    }),
  };
}
