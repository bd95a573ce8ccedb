import { foldText, type Yacht } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import {
  EmptyState,
  List,
  Pill,
  QueryFallback,
  Row,
  Screen,
  SearchBox,
  Text,
} from "@/components/ui";
import { useApiQuery, useYachts } from "@/lib/api";
import { feedText } from "@/lib/strings/feeds";
import { FeedSheet } from "./feed-sheet";

const FITS_A_SCREEN = 8;

export function FeedsScreen(): ReactElement {
  const yachts = useYachts();
  const feeds = useApiQuery("listFeeds");
  const [open, setOpen] = useState<Yacht | null>(null);
  const [search, setSearch] = useState("");
  if (!yachts.data || !feeds.data)
    return (
      <Screen title={feedText.title}>
        <QueryFallback query={yachts.data ? feeds : yachts} />
      </Screen>
    );

  const urls = new Map(
    feeds.data.items.map(({ yachtId, url }) => [yachtId, url]),
  );
  return (
    <Screen
      title={feedText.title}
      scroll={false}
      updatedAt={feeds.dataUpdatedAt}
      toolbar={
        yachts.data.length > FITS_A_SCREEN && (
          <SearchBox
            label={feedText.search}
            value={search}
            onChange={setSearch}
          />
        )
      }
    >
      <List
        header={<Text color="muted">{feedText.about}</Text>}
        items={yachts.data.filter(({ name }) =>
          foldText(name).includes(foldText(search)),
        )}
        keyOf={({ id }) => id}
        renderItem={(yacht) => (
          <Row
            title={yacht.name}
            subtitle={yacht.base}
            trailing={
              urls.has(yacht.id) && <Pill label={feedText.on} tone="success" />
            }
            chevron
            onPress={() => setOpen(yacht)}
          />
        )}
        empty={
          <EmptyState
            title={search ? feedText.noMatch : feedText.noYachts}
            message={search ? undefined : feedText.noYachtsHint}
          />
        }
      />
      {open && (
        <FeedSheet
          yacht={open}
          url={urls.get(open.id)}
          onClose={() => setOpen(null)}
        />
      )}
    </Screen>
  );
}
