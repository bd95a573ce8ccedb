import { space } from "@yacht-charter/theme";
import type { ReactElement } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import {
  Notice,
  Split,
  StepperField,
  SwitchField,
  TextField,
  TimeField,
} from "@/components/ui";
import { bookingForm as text } from "@/lib/strings/booking-form";
import { Alternatives } from "./alternatives";
import { CharterHints } from "./charter-hints";
import { ClashNotice } from "./clash-notice";
import { ListPriceOffer, SkipperOffer } from "./price-offers";
import { StayPicker, type StayPickerProps } from "./stay-picker";
import type { StepProps } from "./step-props";
import { YachtField } from "./yacht-field";

function YachtAndDates({
  labels,
  times,
  ...props
}: StepProps & Pick<StayPickerProps, "labels" | "times">): ReactElement {
  const { form, charter, booking } = props;
  const { errors } = useFormState({
    control: form.control,
    name: ["startDate", "endDate"],
  });
  return (
    <>
      <YachtField {...props} />
      <StayPicker
        yacht={charter.yacht}
        value={charter.dates}
        onChange={charter.move}
        bookingId={booking?.id}
        labels={labels}
        times={times}
        errors={{
          startDate: errors.startDate?.message,
          endDate: errors.endDate?.message,
        }}
      />
      <ClashNotice charter={charter} />
      {charter.clash && charter.yacht && (
        <Alternatives {...props} yacht={charter.yacht} />
      )}
    </>
  );
}

export function BlockFields(props: StepProps): ReactElement {
  return (
    <>
      <YachtAndDates {...props} labels={text.blockEnds} />
      <TextField
        control={props.form.control}
        name="notes"
        label={text.blockReason}
        hint={text.blockReasonHint}
      />
    </>
  );
}

export function CharterStep(props: StepProps): ReactElement {
  const { control } = props.form;
  const { yacht, clash, overfull } = props.charter;
  const [checkIn, checkOut] = useWatch({
    control,
    name: ["checkInTime", "checkOutTime"],
  });
  const port = { control, kind: "name", placeholder: yacht?.base } as const;
  return (
    <>
      <YachtAndDates
        {...props}
        times={{ startDate: checkIn, endDate: checkOut }}
      />
      {!clash && (
        <CharterHints {...props} kinds={["start_passed", "off_changeover"]} />
      )}
      <ListPriceOffer {...props} onlyAfterMove />
      <View style={styles.party}>
        <View style={styles.guests}>
          <StepperField
            control={control}
            name="guests"
            label={text.guests}
            min={1}
            max={yacht?.berths}
            suffix={yacht && text.ofBerths(yacht.berths)}
          />
        </View>
        <View style={styles.skipper}>
          <SwitchField control={control} name="skipper" label={text.skipper} />
        </View>
      </View>
      {yacht && overfull ? (
        <Notice
          tone="danger"
          message={text.tooManyGuests(yacht.name, yacht.berths)}
        />
      ) : (
        <CharterHints {...props} kinds={["no_skipper_berth"]} />
      )}
      <SkipperOffer {...props} />
      <Split>
        <TextField {...port} name="embarkPort" label={text.embarkPort} />
        <TextField {...port} name="disembarkPort" label={text.disembarkPort} />
      </Split>
      <CharterHints {...props} kinds={["other_port"]} />
      <Split>
        <TimeField control={control} name="checkInTime" label={text.checkIn} />
        <TimeField
          control={control}
          name="checkOutTime"
          label={text.checkOut}
        />
      </Split>
    </>
  );
}

// "12 of 12" and its two buttons need more than half of a small phone.
const styles = StyleSheet.create({
  party: { flexDirection: "row", gap: space.sm },
  guests: { flex: 5 },
  skipper: { flex: 4 },
});
