import { Module } from "@nestjs/common";
import { OperationsController } from "./operations.controller.ts";
import { PruneJob } from "./prune.job.ts";

@Module({
  controllers: [OperationsController],
  providers: [PruneJob],
})
export class OperationsModule {}
