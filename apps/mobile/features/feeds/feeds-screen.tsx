import type { Yacht } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import {
  EmptyState,
  List,
  Pill,
  QueryFallback,
  Row,
  Screen,
  Text,
} from "@/components/ui";
import { useApiQuery, useYachts } from "@/lib/api";
import { feedText } from "@/lib/strings/feeds";
import { FeedSheet } from "./feed-sheet";

export function FeedsScreen(): ReactElement {
  const yachts = useYachts();
  const feeds = useApiQuery("listFeeds");
  const [open, setOpen] = useState<Yacht | null>(null);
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
    >
      <List
        header={<Text color="muted">{feedText.about}</Text>}
        items={yachts.data}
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
            title={feedText.noYachts}
            message={feedText.noYachtsHint}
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
