import type { BookingDetail, CompanyView } from "@yacht-charter/protocol";
import type { BookingFormState } from "./form-values";
import type { Charter } from "./use-charter";

/** What every part of the form is given. */
export interface StepProps {
  form: BookingFormState;
  company: CompanyView;
  charter: Charter;
  /** The booking as it was read, when editing. */
  booking: BookingDetail | undefined;
}
