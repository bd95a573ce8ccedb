import type {
  InvoiceFilter,
  ListedInvoice,
  Receivables,
} from "@yacht-charter/protocol";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import {
  Chip,
  ChipRow,
  EmptyState,
  Hero,
  IconButton,
  PagedList,
  QueryFallback,
  Screen,
  SearchBox,
} from "@/components/ui";
import { useApiPages, useApiQuery } from "@/lib/api";
import { invoiceList as t } from "@/lib/strings/invoicing";
import { useDebounced } from "@/lib/use-debounced";
import { useFormat } from "@/lib/use-format";
import { ListedInvoiceRow, UninvoicedRow } from "./receivable-rows";

type ViewName = keyof typeof t.views;
const VIEWS = Object.keys(t.views) as ViewName[];

interface InvoiceSelection {
  status?: InvoiceFilter;
  figure: keyof Pick<ListedInvoice, "amount" | "balance" | "refundDue">;
}

const SELECTIONS: Record<Exclude<ViewName, "toInvoice">, InvoiceSelection> = {
  all: { figure: "amount" },
  overdue: { status: "overdue", figure: "balance" },
  dueSoon: { status: "due_soon", figure: "balance" },
  refundDue: { status: "refund_due", figure: "refundDue" },
};

export function InvoiceListScreen(): ReactElement {
  const format = useFormat();
  const [search, setSearch] = useState("");
  const [chosen, setChosen] = useState<ViewName>();
  const q = useDebounced(search.trim()) || undefined;
  const sums = useApiQuery(
    "getReceivables",
    { query: { q } },
    { keepPrevious: true },
  );
  // It opens on what is overdue, if anything is, and then stays where the user is.
  if (!chosen && sums.data)
    setChosen(sums.data.overdue.count > 0 ? "overdue" : "all");
  const view = chosen ?? "all";

  function type(text: string): void {
    if (search === "") setChosen("all");
    setSearch(text);
  }

  const frame = {
    header: sums.data && <ViewSum view={view} sums={sums.data} />,
    empty: (
      <EmptyState
        icon={q ? "search-outline" : "receipt-outline"}
        title={q ? t.noMatches : t.views[view].empty}
        message={q ? t.noMatchesHint : t.views[view].emptyHint}
      />
    ),
  };
  return (
    <Screen
      title={t.title}
      subtitle={sums.data && t.outstanding(format.money(sums.data.open.sum))}
      back={false}
      actions={
        <IconButton
          icon="download-outline"
          label={t.export}
          onPress={() => router.push("/settings/export")}
        />
      }
      scroll={false}
      updatedAt={sums.dataUpdatedAt}
      toolbar={
        <>
          <SearchBox label={t.search} value={search} onChange={type} />
          <ChipRow wrap>
            {VIEWS.map((name) => {
              const count = name !== "all" && sums.data?.[name].count;
              const { chip } = t.views[name];
              return (
                <Chip
                  key={name}
                  label={count ? `${chip} · ${count}` : chip}
                  selected={name === view}
                  onPress={() => setChosen(name)}
                />
              );
            })}
          </ChipRow>
        </>
      }
    >
      {!chosen ? (
        <QueryFallback query={sums} />
      ) : view === "toInvoice" ? (
        <UninvoicedList q={q} {...frame} />
      ) : (
        <InvoiceList key={view} q={q} {...SELECTIONS[view]} {...frame} />
      )}
    </Screen>
  );
}

function ViewSum({
  view,
  sums,
}: {
  view: ViewName;
  sums: Receivables;
}): ReactElement | null {
  const format = useFormat();
  const { count, sum } = sums[view];
  if (count === 0) return null;
  return (
    <Hero
      label={t.views[view].sum}
      figure={format.money(sum)}
      remark={t.views[view].counted(count)}
    />
  );
}

interface ListProps {
  q: string | undefined;
  header: ReactElement | undefined;
  empty: ReactElement;
}

function InvoiceList({
  q,
  status,
  figure,
  ...frame
}: ListProps & InvoiceSelection): ReactElement {
  const query = useApiPages(
    "listInvoices",
    { query: { status, q } },
    { keepPrevious: true },
  );
  return (
    <PagedList
      {...frame}
      query={query}
      keyOf={({ id }) => id}
      renderItem={(invoice) => (
        <ListedInvoiceRow invoice={invoice} figure={invoice[figure]} />
      )}
    />
  );
}

function UninvoicedList({ q, ...frame }: ListProps): ReactElement {
  const query = useApiPages(
    "listUninvoicedBookings",
    { query: { q } },
    { keepPrevious: true },
  );
  return (
    <PagedList
      {...frame}
      query={query}
      keyOf={({ id }) => id}
      renderItem={(booking) => <UninvoicedRow booking={booking} />}
    />
  );
}
