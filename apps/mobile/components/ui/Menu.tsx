import { type ReactElement, useState } from "react";
import { IconButton } from "./Button";
import type { IconName } from "./Icon";
import { Row } from "./Row";
import { Sheet } from "./Sheet";

export interface MenuItem {
  title: string;
  detail?: string;
  icon: IconName;
  tone?: "danger";
  onPress(): unknown;
}

interface MenuProps {
  /** What the options are for. */
  title: string;
  /** Falsy entries are left out. */
  items: (MenuItem | false | null | undefined)[];
}

/** A "more" button that opens a sheet of actions. */
export function Menu({ title, items }: MenuProps): ReactElement | null {
  const [isOpen, setOpen] = useState(false);
  const shown = items.filter((item) => !!item);
  if (shown.length === 0) return null;
  return (
    <>
      <IconButton label={`Options for ${title}`} icon="ellipsis-horizontal" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {shown.map((item) => (
            <Row
              key={item.title}
              bare
              {...item}
              trailing={null}
              onPress={() => {
                setOpen(false);
                item.onPress();
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
