import {
  ApiClient,
  ApiError,
  LiveChannel,
  memoryTokens,
} from "@yacht-charter/client";
import { routes } from "@yacht-charter/protocol";
import { refusalOf } from "@yacht-charter/test-kit/people";
import { extname } from "node:path";
import { expect, onTestFinished, vi } from "vitest";

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
/** Values that no two backends can share. */
const OPAQUE = ["accessToken", "refreshToken", "nextCursor", "url"];
const PATIENCE = { timeout: 30_000, interval: 5 };

/** One story's dealings with one backend. It checks each reply against its schema, and notes it down. */
export class Visit {
  private readonly notes: unknown[] = [];

  constructor(
    readonly backend,
    /** Keeps stories that share a server from sharing accounts. */
    private readonly domain: string,
  ) {}

  /** All that the backend said, with ids numbered in order of appearance. */
  transcript() {
    const ids: string[] = [];
    const numbered = (id) =>
      `id-${ids.includes(id) ? ids.indexOf(id) : ids.push(id) - 1}`;
    const json = JSON.stringify(this.notes, (key, value) => {
      if (value && OPAQUE.includes(key)) return key;
      return value?.constructor === Object
        ? Object.fromEntries(Object.entries(value).sort())
        : value;
    });
    return JSON.parse(json.replace(UUID, numbered));
  }

  emailOf(name: string) {
    return `${name}@${this.domain}`;
  }

  /** A device that nobody has signed in on. */
  device() {
    const { url: baseUrl, fetch } = this.backend;
    const tokens = memoryTokens();
    const api = new ApiClient({ baseUrl, fetch, tokens, timeoutMs: 60_000 });
    const call = (name, request = {}) => this.call(api, name, request);
    return {
      tokens,
      call,
      /** The status and code, as in `409 booking_clash`. */
      async refused(name, request = {}) {
        const { status, code } = await refusalOf(call(name, request));
        return `${status} ${code}`;
      },
      listen: (companyId) => this.listen(api, companyId),
    };
  }

  async signIn(name: string) {
    const email = this.emailOf(name);
    const device = this.device();
    await device.call("requestCode", { body: { email } });
    const code = await this.backend.codeFor(email);
    device.tokens.set(
      await device.call("verifyCode", { body: { email, code } }),
    );
    return { ...device, email };
  }

  private async call(api, name, request) {
    const route = routes[name];
    try {
      const reply = await api.call(name, request);
      // Parsing drops what the schema does not declare, so this also finds stray fields.
      if (route.reply) expect(route.reply.parse(reply), name).toEqual(reply);
      const { mediaType, fileName } = reply ?? {};
      this.notes.push({
        name,
        reply: route.download ? [mediaType, extname(fileName)] : reply,
      });
      return reply;
    } catch (error) {
      if (error instanceof ApiError) {
        const { status, code } = error;
        // Why a mail failed is the mail server's own word.
        const details =
          code === "email_not_sent"
            ? Object.keys(error.details)
            : error.details;
        this.notes.push({ name, status, code, details });
      }
      throw error;
    }
  }

  private async listen(api, companyId) {
    const events = [];
    const onAccessLost = vi.fn();
    const channel = new LiveChannel({
      api,
      companyId,
      openSocket: this.backend.openSocket,
      onEvent: (event) => event.type !== "heartbeat" && events.push(event),
      onAccessLost,
    });
    onTestFinished(() => channel.close());
    channel.open();

    /** Takes the events up to the next one of this type, which it leaves out. */
    const eventsBefore = async (type) => {
      const position = () => events.findIndex((event) => event.type === type);
      await vi.waitUntil(() => position() >= 0, PATIENCE);
      const taken = events.splice(0, position() + 1).slice(0, -1);
      this.notes.push({ events: taken });
      return taken;
    };
    await eventsBefore("ready");
    return {
      eventsBefore,
      accessLost: () =>
        vi.waitUntil(() => onAccessLost.mock.calls.length, PATIENCE),
    };
  }
}
