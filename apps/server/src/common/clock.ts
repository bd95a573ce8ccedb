import { dateIn, type Instant, type PlainDate } from "@yacht-charter/rules";

/** The one source of time for business rules, so that tests can move it. */
export class Clock {
  now(): Instant {
    return new Date().toISOString();
  }

  todayIn(timeZone: string): PlainDate {
    return dateIn(timeZone, this.now());
  }
}
