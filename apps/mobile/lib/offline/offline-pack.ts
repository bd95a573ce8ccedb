import type {
  CalendarRow,
  Membership,
  RouteName,
} from "@yacht-charter/protocol";
import {
  addDays,
  addMonths,
  dateIn,
  monthOf,
  overlaps,
  type PlainDate,
} from "@yacht-charter/rules";
import { apiQuery } from "../api/queries";
import { queryClient } from "../api/query-client";
import { monthRequest } from "../api/shared-queries";
import type { Scope } from "../session/hooks";
import { session } from "../session/state";
import type { Change } from "../sync/changes";
import { setEssentials } from "./snapshot";

type PackQuery = ReturnType<typeof apiQuery<RouteName>>;

const NEAR_MONTHS = [0, 1];
const FURTHER_MONTHS = [-1, 2, 3];
/** The copy lasts a week, and each of its days needs a day list. */
const DAY_LISTS = 8;
const DETAIL_DAYS = 14;
const MOST_DETAILS = 150;
/** What no change has touched is fetched again only at this age. */
const LIFE_MS = 15 * 60_000;

/** What is fetched of one company ahead of need, so that it opens with no signal. */
export class OfflinePack {
  private readonly scope: Scope;
  private readonly changedBookings = new Set<string>();

  constructor(
    userId: string,
    readonly company: Membership,
  ) {
    this.scope = { userId, companyId: company.id };
  }

  note(changes: Change[]): void {
    for (const change of changes)
      if (change !== "anything" && change.bookingId)
        this.changedBookings.add(change.bookingId);
  }

  /** In order of need. The details follow from the months, so they are worked out only once those are taken. */
  *queries(): Generator<PackQuery> {
    const { scope, company } = this;
    const today = dateIn(company.timeZone, new Date().toISOString());
    yield apiQuery(scope, "listYachts");
    yield* NEAR_MONTHS.map((offset) => this.month(today, offset));
    if (company.role !== "agent") {
      yield apiQuery(scope, "getCompany");
      for (let day = 0; day < DAY_LISTS; day++)
        yield apiQuery(scope, "listHandovers", {
          query: { date: addDays(today, day) },
        });
    }
    for (const id of this.comingBookingIds(today))
      yield apiQuery(scope, "getBooking", { params: { id } });
    yield* FURTHER_MONTHS.map((offset) => this.month(today, offset));
  }

  /** Details are many, and each reconnection marks all as stale. So only a change that names one counts. */
  isDue({ queryKey }: PackQuery): boolean {
    const state = queryClient.getQueryState(queryKey);
    const id = (queryKey[3] as { params?: { id: string } }).params?.id;
    const changed = id ? this.changedBookings.delete(id) : state?.isInvalidated;
    return changed || Date.now() - (state?.dataUpdatedAt ?? 0) > LIFE_MS;
  }

  /** Offline, the weekly view is drawn from these too. */
  private month(today: PlainDate, offset: number): PackQuery {
    const month = addMonths(monthOf(today), offset);
    return apiQuery(this.scope, "listBookings", monthRequest(month));
  }

  /** Under way, ending today or starting within two weeks. By next handover, and on one day departures first. */
  private comingBookingIds(today: PlainDate): string[] {
    const coming = {
      startDate: addDays(today, -1),
      endDate: addDays(today, DETAIL_DAYS + 1),
    };
    const turnOf = ({ startDate, endDate }: CalendarRow): string =>
      startDate >= today ? `${startDate} departure` : `${endDate} return`;
    const ids = NEAR_MONTHS.flatMap(
      (offset) =>
        queryClient.getQueryData<{ items: CalendarRow[] }>(
          this.month(today, offset).queryKey,
        )?.items ?? [],
    )
      .filter((row) => overlaps(row, coming))
      .sort((a, b) => turnOf(a).localeCompare(turnOf(b)))
      .flatMap(({ id }) => id ?? []);
    return [...new Set(ids)].slice(0, MOST_DETAILS);
  }
}

/** The current company first, and one request at a time, so that the screen in use keeps most of a thin line. */
export async function fillPacks(
  packs: readonly OfflinePack[],
  signal: AbortSignal,
): Promise<void> {
  const isCurrent = ({ company }: OfflinePack): number =>
    Number(company.id === session.get().membership?.id);
  const ordered = [...packs].sort((a, b) => isCurrent(b) - isCurrent(a));
  setEssentials(() =>
    ordered.flatMap((pack) =>
      Array.from(pack.queries(), ({ queryKey }) => queryKey),
    ),
  );
  for (const pack of ordered)
    for (const query of pack.queries()) {
      if (signal.aborted) return;
      if (pack.isDue(query)) await queryClient.prefetchQuery(query);
    }
}
