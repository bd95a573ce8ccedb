import { Module } from "@nestjs/common";
import { EmbeddedBackupsJob } from "./embedded-backups.job.ts";

@Module({ providers: [EmbeddedBackupsJob] })
export class BackupsModule {}
