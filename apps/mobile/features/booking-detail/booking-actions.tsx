import type { BookingDetail } from "@yacht-charter/protocol";
import { addDays, DEPOSIT_DUE_DAYS, depositOf } from "@yacht-charter/rules";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import {
  Button,
  confirm,
  IconButton,
  MenuSheet,
  SaveButton,
  toast,
  type MenuSheetProps,
} from "@/components/ui";
import {
  AddInvoiceSheet,
  invoiceToShare,
  openInvoices,
  RecordPaymentSheet,
  useShareInvoice,
} from "@/features/invoicing";
import { messageOf, useApiMutation } from "@/lib/api";
import { bookingDetail as text } from "@/lib/strings/booking-detail";
import { useFormat } from "@/lib/use-format";
import { useToday } from "@/lib/use-today";
import { CancelSheet, endingOf } from "./cancel-sheet";
import { ExtendSheet } from "./extend-sheet";

type Overlay = "menu" | "cancel" | "extend" | "invoice" | "payment";

/** Confirming gives out an invoice number for good, so it asks first. */
function useConfirmOption(booking: BookingDetail): {
  ask: () => void;
  busy: boolean;
} {
  const format = useFormat();
  const dueDate = addDays(useToday(), DEPOSIT_DUE_DAYS);
  const { mutate, isPending } = useApiMutation("confirmBooking");
  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: text.confirmQuestion(booking.clientName),
      message: text.confirmEffect(
        format.money(depositOf(booking.total)),
        format.date(dueDate),
      ),
      confirmLabel: text.confirmLabel,
      cancelLabel: text.notYet,
    });
    if (!agreed) return;
    mutate(
      { params: { id: booking.id } },
      {
        onSuccess: () => toast(text.confirmed),
        onError: (error) => toast(messageOf(error), { failed: true }),
      },
    );
  }
  return { ask: () => void ask(), busy: isPending };
}

/** The bottom bar: the likeliest next steps for this status, and the rest in a menu. */
export function BookingActions({
  booking,
}: {
  booking: BookingDetail;
}): ReactElement {
  const [overlay, setOverlay] = useState<Overlay>();
  const confirmOption = useConfirmOption(booking);
  const { share, busy: sharing } = useShareInvoice();
  const { id, status, optionExpiresAt } = booking;

  const show = (next: Overlay) => () => setOverlay(next);
  const close = (): void => setOverlay(undefined);
  const edit = (): void => router.push(`/bookings/${id}/edit`);
  const bookAgain = (): void => router.push(`/bookings/new?copyOf=${id}`);
  const invoice = invoiceToShare(booking);
  const sharePdf = (): void => void (invoice && share(invoice));
  const isOption = status === "option";
  const isRequest = isOption && booking.requestedByAgent;
  const ended = status === "cancelled";
  const ending = endingOf(booking).action;

  function mainButton(): ReactElement {
    if (isOption)
      return (
        <SaveButton
          label={text.confirm}
          busy={confirmOption.busy}
          onPress={confirmOption.ask}
        />
      );
    if (openInvoices(booking).length > 0)
      return (
        <SaveButton label={text.recordPayment} onPress={show("payment")} />
      );
    if (status === "confirmed" && booking.uninvoicedAmount > 0)
      return <SaveButton label={text.invoiceRest} onPress={show("invoice")} />;
    return ended ? (
      <Button grow label={text.bookAgain} onPress={bookAgain} />
    ) : (
      <Button grow label={text.edit} onPress={edit} />
    );
  }

  const menu: MenuSheetProps["actions"] = [
    {
      icon: "create-outline",
      label: ended ? text.editDetails : text.edit,
      onPress: edit,
    },
    isRequest && {
      icon: "hourglass-outline",
      label: text.extendTitle,
      needsServer: true,
      onPress: show("extend"),
    },
    isOption && {
      icon: "share-outline",
      label: text.shareQuotation,
      needsServer: true,
      onPress: sharePdf,
    },
    { icon: "repeat-outline", label: text.bookAgain, onPress: bookAgain },
    !ended &&
      !isRequest && {
        icon: "close-circle-outline",
        label: ending,
        danger: true,
        needsServer: true,
        onPress: show("cancel"),
      },
  ];

  const secondary = { variant: "secondary", grow: false } as const;
  return (
    <>
      {isOption && (
        <SaveButton
          {...secondary}
          label={isRequest ? text.decline : text.extend}
          onPress={show(isRequest ? "cancel" : "extend")}
        />
      )}
      {!isOption && invoice && (
        <SaveButton
          {...secondary}
          label={text.sharePdf}
          busy={sharing}
          onPress={sharePdf}
        />
      )}
      {status === "blocked" && (
        <SaveButton {...secondary} label={ending} onPress={show("cancel")} />
      )}
      {mainButton()}
      {status !== "blocked" && (
        <IconButton
          icon="ellipsis-horizontal"
          label={text.more}
          onPress={show("menu")}
        />
      )}

      {overlay === "menu" && (
        <MenuSheet title={booking.reference} actions={menu} onClose={close} />
      )}
      {overlay === "cancel" && (
        <CancelSheet booking={booking} onClose={close} />
      )}
      {overlay === "extend" && optionExpiresAt && (
        <ExtendSheet
          booking={booking}
          expiry={optionExpiresAt}
          onClose={close}
        />
      )}
      {overlay === "invoice" && (
        <AddInvoiceSheet booking={booking} onClose={close} />
      )}
      {overlay === "payment" && (
        <RecordPaymentSheet booking={booking} onClose={close} />
      )}
    </>
  );
}
