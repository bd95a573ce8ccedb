import type { YachtStay } from "@yacht-charter/protocol";
import {
  findClash,
  monthOf,
  requoted,
  type DateRange,
  type Yacht,
} from "@yacht-charter/rules";
import { useWatch } from "react-hook-form";
import { fill, type BookingFormState } from "./form-values";
import { useYachtStays, type YachtStays } from "./use-yacht-stays";

/** The yacht and dates in the form, and what else is known about them. */
export interface Charter extends YachtStays {
  fleet: readonly Yacht[];
  yacht: Yacht | undefined;
  dates: DateRange;
  clash: YachtStay | undefined;
  /** There are more guests than berths. */
  overfull: boolean;
  /** Changes dates or yacht, and with them every default that follows. */
  move: (dates: DateRange, yachtId?: string) => void;
}

export interface CharterOptions {
  fleet: readonly Yacht[];
  /** Tells the booking in the form from those in its way. */
  isOwn: (stay: YachtStay) => boolean;
  /** The stay that a refused save named, and when. It counts until the yacht's stays are newer. */
  refusal?: { stay: YachtStay; at: number };
}

export function useCharter(
  form: BookingFormState,
  { fleet, isOwn, refusal }: CharterOptions,
): Charter {
  const [yachtId, startDate, endDate, guests] = useWatch({
    control: form.control,
    name: ["yachtId", "startDate", "endDate", "guests"],
  });
  const yachtWith = (wanted: string): Yacht | undefined =>
    fleet.find(({ id }) => id === wanted);
  const yacht = yachtWith(yachtId);
  const known = useYachtStays(yacht?.id, monthOf(startDate));
  const stays = known.stays.filter((stay) => !isOwn(stay));
  if (refusal?.stay.yachtId === yachtId && refusal.at > known.updatedAt)
    stays.push(refusal.stay);

  return {
    ...known,
    stays,
    fleet,
    yacht,
    dates: { startDate, endDate },
    clash: findClash(stays, { yachtId, startDate, endDate }),
    overfull: yacht !== undefined && guests > yacht.berths,
    move: (dates, toId = yachtId) =>
      fill(
        form,
        requoted(form.getValues(), dates, { from: yacht, to: yachtWith(toId) }),
      ),
  };
}
