import type { ImportReport } from "@yacht-charter/protocol";
import type {
  AgentLink,
  ImportAnswers,
  ImportKind,
  Occasion,
  RefusalCode,
  Stay,
  Yacht,
} from "@yacht-charter/rules";

/** What the company had when the check began. */
export interface Snapshot {
  fleet: Yacht[];
  agents: AgentLink[];
  stays: Stay[];
  rowHashes: string[];
}

export interface CheckJob extends Snapshot {
  kind: ImportKind;
  bytes: Uint8Array;
  isWorkbook: boolean;
  answers: ImportAnswers;
  dryRun: boolean;
  occasion: Omit<Occasion, "newId">;
}

export interface CheckedFile {
  report: ImportReport;
  yachts: Yacht[];
  /** From `packBatch`. */
  batches: Uint8Array[];
  /** The yachts and agents that the bookings name. */
  usedIds: Set<string | null>;
}

/** A refusal loses its class between threads. */
export type CheckOutcome =
  | { checked: CheckedFile }
  | { refused: { code: RefusalCode; message: string } };
