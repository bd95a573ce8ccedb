import {
  checkBookingImport,
  checkYachtImport,
  unreadFileReport,
} from "@yacht-charter/protocol";
import { Refusal, type Occasion, type Sheet } from "@yacht-charter/rules";
import { hash } from "node:crypto";
import { parentPort, workerData } from "node:worker_threads";
import { v7 as newId } from "uuid";
import { BATCH_SIZE, packBatch, type BookingBatch } from "./booking-batch.ts";
import type { CheckedFile, CheckJob, CheckOutcome } from "./check-job.ts";
import { readCsv, readWorkbook, UnreadableFile } from "./read-sheets.ts";

const job = workerData as CheckJob;
const occasion: Occasion = { ...job.occasion, newId };
const nothing = { yachts: [], batches: [], usedIds: new Set<string>() };

const hashOf = (rowKey: string): string => hash("sha256", rowKey, "base64url");

function checkBookings(sheets: Sheet[]): CheckedFile {
  const imported = new Set(job.rowHashes);
  const batches: CheckedFile["batches"] = [];
  const usedIds: CheckedFile["usedIds"] = new Set();
  let batch: BookingBatch = { ledgers: [], rowHashes: [] };
  function closeBatch(): void {
    batches.push(packBatch(batch));
    batch = { ledgers: [], rowHashes: [] };
  }

  const report = checkBookingImport(
    sheets,
    job.answers,
    {
      ...job,
      wasImported: (rowKey) => imported.has(hashOf(rowKey)),
      collect(ledger, rowKey) {
        if (job.dryRun) return;
        usedIds.add(ledger.booking.yachtId).add(ledger.booking.agentLinkId);
        batch.rowHashes.push(hashOf(rowKey));
        if (batch.ledgers.push(ledger) === BATCH_SIZE) closeBatch();
      },
    },
    occasion,
  );
  if (batch.ledgers.length > 0) closeBatch();
  return { report, yachts: [], batches, usedIds };
}

async function check(): Promise<CheckOutcome> {
  try {
    const sheets = await (job.isWorkbook ? readWorkbook : readCsv)(job.bytes);
    if (job.kind === "bookings") return { checked: checkBookings(sheets) };
    const checked = checkYachtImport(sheets, job.answers, job.fleet, occasion);
    return { checked: { ...nothing, ...checked } };
  } catch (error) {
    if (error instanceof Refusal)
      return { refused: { code: error.code, message: error.message } };
    if (!(error instanceof UnreadableFile)) throw error;
    const report = unreadFileReport({ row: error.row, message: error.message });
    return { checked: { ...nothing, report } };
  }
}

parentPort?.postMessage(await check());
