import { OFFLINE_MESSAGE } from "@yacht-charter/client";
import type { ReactElement } from "react";
import { useOnline } from "@/lib/api/connection";
import type { IconName } from "../icon";
import { RowGroup } from "../layout";
import { Notice } from "../notice";
import { Row } from "../row";
import { Sheet } from "./sheet";

export interface MenuAction {
  label: string;
  detail?: string;
  icon?: IconName;
  onPress: () => void;
  danger?: boolean;
  disabled?: boolean;
  /** It is disabled offline. */
  needsServer?: boolean;
}

export interface MenuSheetProps {
  title: string;
  /** `false` entries are left out, so that an action can follow a condition. */
  actions: readonly (MenuAction | false)[];
  /** Also called before an action runs. */
  onClose: () => void;
}

export function MenuSheet({
  title,
  actions,
  onClose,
}: MenuSheetProps): ReactElement {
  const offline = !useOnline();
  const offered = actions.filter((action) => action !== false);
  return (
    <Sheet title={title} onClose={onClose}>
      {offline && offered.some((action) => action.needsServer) && (
        <Notice tone="warning" message={OFFLINE_MESSAGE} />
      )}
      <RowGroup>
        {offered.map((action) => (
          <Row
            key={action.label}
            title={action.label}
            subtitle={action.detail}
            icon={action.icon}
            color={action.danger ? "danger" : undefined}
            chevron={false}
            disabled={action.disabled || (action.needsServer && offline)}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
