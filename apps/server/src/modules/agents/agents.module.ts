import { Module } from "@nestjs/common";
import { AgentLinksRepository } from "./agent-links.repository.ts";

@Module({ providers: [AgentLinksRepository], exports: [AgentLinksRepository] })
export class AgentsModule {}
