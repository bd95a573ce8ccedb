import { dateIn, type Instant, type PlainDate } from "@yacht-charter/rules";
import { LRUCache } from "lru-cache";

/** The one source of time for business rules, so that tests can move it. */
export class Clock {
  /** Every request asks, and no zone's date changes within a minute. */
  private readonly dates = new LRUCache<string, PlainDate>({ max: 1000 });

  now(): Instant {
    return new Date().toISOString();
  }

  todayIn(timeZone: string, now = this.now()): PlainDate {
    const minute = `${timeZone} ${now.slice(0, "YYYY-MM-DDTHH:mm".length)}`;
    const date = this.dates.get(minute) ?? dateIn(timeZone, now);
    this.dates.set(minute, date);
    return date;
  }
}
