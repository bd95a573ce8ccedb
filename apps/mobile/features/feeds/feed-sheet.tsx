import type { Yacht } from "@yacht-charter/rules";
import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { Platform, Share } from "react-native";
import {
  Button,
  Card,
  confirm,
  SaveButton,
  Sheet,
  Text,
  toast,
} from "@/components/ui";
import { messageOf, useApiMutation, useOnline } from "@/lib/api";
import { feedText } from "@/lib/strings/feeds";

interface FeedSheetProps {
  yacht: Yacht;
  url: string | undefined;
  onClose: () => void;
}

async function copy(url: string): Promise<void> {
  const copied = await setStringAsync(url).catch(() => false);
  toast(copied ? feedText.copied : feedText.notCopied, { failed: !copied });
}

function share(url: string): void {
  Share.share({ message: url }).catch((error: unknown) =>
    toast(messageOf(error), { failed: true }),
  );
}

export function FeedSheet({
  yacht,
  url: listedUrl,
  onClose,
}: FeedSheetProps): ReactElement {
  const create = useApiMutation("createFeed");
  const revoke = useApiMutation("revokeFeed");
  const online = useOnline();
  const request = { params: { id: yacht.id } };
  const url = create.data?.url ?? listedUrl;
  const sheet = {
    title: yacht.name,
    error: revoke.error ?? create.error,
    onClose,
  };

  if (!url)
    return (
      <Sheet
        {...sheet}
        footer={
          <SaveButton
            label={feedText.create}
            busy={create.isPending}
            onPress={() => create.mutate(request)}
          />
        }
      >
        <Text color="muted">{feedText.noAddress}</Text>
      </Sheet>
    );

  return (
    <Sheet
      {...sheet}
      footer={
        <>
          {/* Few desktop browsers have a share sheet. */}
          {Platform.OS !== "web" && (
            <Button
              grow
              variant="secondary"
              label={feedText.share}
              onPress={() => share(url)}
            />
          )}
          <Button grow label={feedText.copy} onPress={() => copy(url)} />
        </>
      }
    >
      <Card>
        <Text variant="label">{feedText.address}</Text>
        <Text variant="small" mono selectable>
          {url}
        </Text>
      </Card>
      <Text variant="caption">{feedText.delay}</Text>
      <Button
        variant="danger"
        label={feedText.revoke}
        busy={revoke.isPending}
        disabled={!online}
        onPress={async () => {
          if (await confirm(feedText.confirmRevoke))
            revoke.mutate(request, { onSuccess: onClose });
        }}
      />
    </Sheet>
  );
}
