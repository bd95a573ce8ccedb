import { Module } from "@nestjs/common";
import { BackupsModule } from "../backups/backups.module.ts";
import { OperationsController } from "./operations.controller.ts";
import { PruneJob } from "./prune.job.ts";

@Module({
  imports: [BackupsModule],
  controllers: [OperationsController],
  providers: [PruneJob],
})
export class OperationsModule {}
