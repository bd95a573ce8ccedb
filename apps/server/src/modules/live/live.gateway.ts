import {
  Injectable,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from "@nestjs/common";
import { HttpAdapterHost } from "@nestjs/core";
import { Interval } from "@nestjs/schedule";
import {
  closeCodeFor,
  HEARTBEAT_MS,
  limits,
  LIVE_PATH,
  liveHelloSchema,
  statusOf,
} from "@yacht-charter/protocol";
import { Refusal } from "@yacht-charter/rules";
import type { Server } from "node:http";
import { WebSocketServer, type WebSocket } from "ws";
import { CompanyAccess } from "../../common/access/company-access.ts";
import { Tokens } from "../../common/access/tokens.ts";
import { RoomsService } from "./rooms.service.ts";

const HELLO_MS = 5000;

/** Admits sockets at `/live`, and drops those that fall silent or outlast their token. */
@Injectable()
export class LiveGateway
  implements OnApplicationBootstrap, BeforeApplicationShutdown
{
  private readonly server = new WebSocketServer({
    noServer: true,
    path: LIVE_PATH,
    maxPayload: limits.socketMessageBytes,
  });
  private readonly unansweredPings = new WeakMap<WebSocket, number>();
  private readonly socketsPerUser = new Map<string, number>();

  constructor(
    private readonly http: HttpAdapterHost,
    private readonly tokens: Tokens,
    private readonly companyAccess: CompanyAccess,
    private readonly rooms: RoomsService,
  ) {}

  onApplicationBootstrap(): void {
    (this.http.httpAdapter.getHttpServer() as Server).on(
      "upgrade",
      (request, stream, head) =>
        this.server.handleUpgrade(request, stream, head, (socket) =>
          this.greet(socket),
        ),
    );
  }

  beforeApplicationShutdown(): void {
    this.server.close();
    for (const socket of this.server.clients) socket.terminate();
  }

  @Interval(HEARTBEAT_MS)
  dropSilent(): void {
    for (const socket of this.server.clients) {
      const unanswered = this.unansweredPings.get(socket) ?? 0;
      this.unansweredPings.set(socket, unanswered + 1);
      if (unanswered >= 2) socket.terminate();
      else socket.ping();
    }
  }

  private greet(socket: WebSocket): void {
    const impatience = setTimeout(
      () => socket.close(closeCodeFor(408)),
      HELLO_MS,
    ).unref();
    // ws closes the socket itself after an error, such as too large a message.
    socket.on("error", () => undefined);
    socket.on("pong", () => this.unansweredPings.delete(socket));
    socket.once("message", (hello) => {
      clearTimeout(impatience);
      this.admit(socket, String(hello)).catch((error: unknown) =>
        socket.close(
          closeCodeFor(error instanceof Refusal ? statusOf(error.code) : 400),
        ),
      );
    });
  }

  private async admit(socket: WebSocket, hello: string): Promise<void> {
    const { token, companyId } = liveHelloSchema.parse(JSON.parse(hello));
    const user = this.tokens.verify(token);
    const expiry = setTimeout(
      () => socket.close(closeCodeFor(401)),
      user.expiresAtMs - Date.now(),
    );
    socket.once("close", () => {
      clearTimeout(expiry);
      this.countSocket(user.userId, -1);
    });
    if (this.countSocket(user.userId, 1) > limits.socketsPerUser)
      throw new Refusal("too_many", "Too many sockets.");

    const caller = await this.companyAccess.callerIn(user, companyId);
    if (socket.readyState === socket.OPEN)
      await this.rooms.join(socket, caller);
  }

  private countSocket(userId: string, change: number): number {
    const count = (this.socketsPerUser.get(userId) ?? 0) + change;
    if (count === 0) this.socketsPerUser.delete(userId);
    else this.socketsPerUser.set(userId, count);
    return count;
  }
}
