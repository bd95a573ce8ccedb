import { Module } from "@nestjs/common";
import { APP_GUARD } from "@nestjs/core";
import { BackupsModule } from "../backups/backups.module.ts";
import { OperationsController } from "./operations.controller.ts";
import { PruneJob } from "./prune.job.ts";
import { RateLimitGuard } from "./rate-limit.guard.ts";

@Module({
  imports: [BackupsModule],
  controllers: [OperationsController],
  providers: [PruneJob, { provide: APP_GUARD, useClass: RateLimitGuard }],
})
export class OperationsModule {}
