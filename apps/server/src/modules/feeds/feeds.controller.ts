import { Controller, Header, StreamableFile } from "@nestjs/common";
import { wholeList, type Feed, type Page } from "@yacht-charter/protocol";
import { Call, type CallTo } from "../../common/http/call.decorator.ts";
import { Route } from "../../common/http/route.decorator.ts";
import { FeedsService } from "./feeds.service.ts";

@Controller()
export class FeedsController {
  constructor(private readonly feeds: FeedsService) {}

  @Route("listFeeds")
  async list(@Call() { caller }: CallTo<"listFeeds">): Promise<Page<Feed>> {
    return wholeList(await this.feeds.list(caller));
  }

  @Route("createFeed")
  create(@Call() { caller, params }: CallTo<"createFeed">): Promise<Feed> {
    return this.feeds.create(caller, params.id);
  }

  @Route("revokeFeed")
  revoke(@Call() { caller, params }: CallTo<"revokeFeed">): Promise<void> {
    return this.feeds.revoke(caller, params.id);
  }

  @Route("getFeed")
  @Header("Cache-Control", "no-store")
  async calendar(
    @Call() { params }: CallTo<"getFeed">,
  ): Promise<StreamableFile> {
    const calendar = await this.feeds.calendar(params.token);
    return new StreamableFile(Buffer.from(calendar), {
      type: "text/calendar; charset=utf-8",
    });
  }
}
