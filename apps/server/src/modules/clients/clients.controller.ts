import { Controller } from "@nestjs/common";
import { wholeList, type RouteReply } from "@yacht-charter/protocol";
import { nameWords, returningClients } from "@yacht-charter/rules";
import { Database } from "../../common/database/database.ts";
import { Call, type CallTo } from "../../common/http/call.decorator.ts";
import { Route } from "../../common/http/route.decorator.ts";
import { ClientsRepository } from "./clients.repository.ts";

/** There is no table of clients: they are read from the bookings. */
@Controller()
export class ClientsController {
  constructor(
    private readonly clients: ClientsRepository,
    private readonly database: Database,
  ) {}

  @Route("suggestClients")
  async suggest(
    @Call() { caller, query }: CallTo<"suggestClients">,
  ): Promise<RouteReply<"suggestClients">> {
    const bookings = await this.clients.latestMatching(
      this.database,
      caller.company.id,
      nameWords(query.q),
    );
    return wholeList(returningClients(bookings, query.q));
  }
}
