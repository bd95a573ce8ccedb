import { FlashList } from "@shopify/flash-list";
import { radius, space } from "@yacht-charter/theme";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { PagedQuery } from "@/lib/api/queries";
import { common } from "@/lib/strings/common";
import { useDebounced } from "@/lib/use-debounced";
import { Button } from "./button";
import { Loading } from "./empty-state";
import { Divider } from "./layout";
import { QueryFallback } from "./query-state";
import { themedStyles } from "./styles";

const BRIDGE_MS = 600;

export interface ListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  keyOf: (item: Item) => string;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  /** Each item draws a card of its own. By default items are rows of one card. */
  cards?: boolean;
  onEndReached?: () => void;
}

/** A long list that draws only what is in view. It is the body of a `Screen` with `scroll={false}`. */
export function List<Item>({
  items,
  renderItem,
  keyOf,
  header,
  footer,
  empty,
  cards,
  onEndReached,
}: ListProps<Item>): ReactElement {
  const styles = useStyles();
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View
          style={
            cards
              ? styles.card
              : [
                  styles.row,
                  index === 0 && styles.first,
                  index === items.length - 1 && styles.last,
                ]
          }
        >
          {!cards && index > 0 && <Divider />}
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={
        header && <View style={styles.header}>{header}</View>
      }
      ListFooterComponent={
        footer && <View style={styles.footer}>{footer}</View>
      }
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // Left on, an item that arrives at the top would land out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

export interface PagedListProps<Item> extends Omit<
  ListProps<Item>,
  "items" | "footer" | "onEndReached"
> {
  query: PagedQuery<Item>;
}

/** A `List` over `useApiPages`, with its loading and error states. */
export function PagedList<Item>({
  query,
  empty,
  ...props
}: PagedListProps<Item>): ReactElement {
  const more = query.error ? (
    <Button
      variant="secondary"
      label={common.loadMore}
      onPress={query.loadMore}
    />
  ) : (
    <Loading />
  );
  // The last answer bridges a quick reply. On a slow line it would pass for the new one.
  const overdue = useDebounced(query.isPrevious, BRIDGE_MS) && query.isPrevious;
  const items = overdue ? undefined : query.data;
  return (
    <List
      {...props}
      items={items ?? []}
      empty={items ? empty : <QueryFallback query={query} />}
      footer={items && query.hasMore ? more : undefined}
      onEndReached={query.loadMore}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  content: { padding: space.lg },
  header: { gap: space.md, paddingBottom: space.md },
  footer: { paddingTop: space.md },
  card: { paddingBottom: space.sm },
  row: {
    paddingHorizontal: space.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
