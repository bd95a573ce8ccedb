import type {
  CalendarRow,
  LiveEvent,
  RouteName,
} from "@yacht-charter/protocol";
import {
  addDays,
  addMonths,
  byStartDate,
  monthOf,
  overlaps,
  type PlainDate,
} from "@yacht-charter/rules";
import { apiQuery } from "../api/queries";
import { queryClient } from "../api/query-client";
import { monthRequest } from "../api/shared-queries";
import type { Scope } from "../session/hooks";
import { setEssentials } from "./snapshot";

type PackQuery = ReturnType<typeof apiQuery<RouteName>>;

const NEAR_MONTHS = [0, 1];
const FURTHER_MONTHS = [-1, 2, 3];
/** The copy lasts a week, and each of its days needs a day list. */
const DAY_LISTS = 8;
const DETAIL_DAYS = 14;
const MOST_DETAILS = 150;
/** Details are many, so one that no event named is fetched again only at this age. */
const DETAIL_LIFE_MS = 15 * 60_000;

/** What is fetched ahead of need, so that it opens with no signal. */
export class OfflinePack {
  private readonly changedBookings = new Set<string>();

  constructor(
    private readonly scope: Scope,
    private readonly today: PlainDate,
    private readonly operator: boolean,
  ) {}

  note(event: LiveEvent): void {
    if ("bookingId" in event) this.changedBookings.add(event.bookingId);
  }

  /** One request at a time, so that the screen in use keeps most of a thin line. */
  async fill(signal: AbortSignal): Promise<void> {
    const basics = this.basics();
    const further = FURTHER_MONTHS.map((offset) => this.month(offset));
    const keepInOrder = (details: PackQuery[]): void =>
      setEssentials(
        [...basics, ...details, ...further].map(({ queryKey }) => queryKey),
      );
    const details = (): PackQuery[] =>
      this.comingBookingIds().map((id) => this.detail(id));

    keepInOrder(details());
    for (const query of basics)
      if (!signal.aborted) await queryClient.prefetchQuery(query);
    if (signal.aborted) return;
    keepInOrder(details());
    for (const id of this.comingBookingIds())
      if (!signal.aborted) await this.fillDetail(id);
    for (const query of further)
      if (!signal.aborted) await queryClient.prefetchQuery(query);
  }

  private basics(): PackQuery[] {
    const { scope, today } = this;
    const fleet = [
      apiQuery(scope, "listYachts"),
      ...NEAR_MONTHS.map((offset) => this.month(offset)),
    ];
    if (!this.operator) return fleet;
    const dayLists = Array.from({ length: DAY_LISTS }, (_, day) =>
      apiQuery(scope, "listHandovers", {
        query: { date: addDays(today, day) },
      }),
    );
    return [...fleet, apiQuery(scope, "getCompany"), ...dayLists];
  }

  /** Offline, the weekly view is drawn from these too. */
  private month(offset: number): PackQuery {
    const month = addMonths(monthOf(this.today), offset);
    return apiQuery(this.scope, "listBookings", monthRequest(month));
  }

  private detail(id: string): PackQuery {
    return apiQuery(this.scope, "getBooking", { params: { id } });
  }

  /** Under way, ending today or starting within two weeks, soonest first. */
  private comingBookingIds(): string[] {
    const coming = {
      startDate: addDays(this.today, -1),
      endDate: addDays(this.today, DETAIL_DAYS + 1),
    };
    const ids = NEAR_MONTHS.flatMap(
      (offset) =>
        queryClient.getQueryData<{ items: CalendarRow[] }>(
          this.month(offset).queryKey,
        )?.items ?? [],
    )
      .filter((row) => overlaps(row, coming))
      .sort(byStartDate)
      .flatMap(({ id }) => id ?? []);
    return [...new Set(ids)].slice(0, MOST_DETAILS);
  }

  private async fillDetail(id: string): Promise<void> {
    const query = this.detail(id);
    const age =
      Date.now() -
      (queryClient.getQueryState(query.queryKey)?.dataUpdatedAt ?? 0);
    if (this.changedBookings.delete(id) || age > DETAIL_LIFE_MS)
      await queryClient.prefetchQuery(query);
  }
}
