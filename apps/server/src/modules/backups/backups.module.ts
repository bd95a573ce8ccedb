import { Module } from "@nestjs/common";
import { DailyBackupJob } from "./daily-backup.job.ts";

@Module({ providers: [DailyBackupJob] })
export class BackupsModule {}
