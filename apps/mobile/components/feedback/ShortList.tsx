import { type ReactElement, useState } from "react";
import { Button } from "../ui/Button";
import { Section } from "../ui/Card";

const SHOWN_AT_FIRST = 3;
const SHOWN_NEXT = 25;

interface ShortListProps<Item> {
  title: string;
  items: readonly Item[];
  children(item: Item): ReactElement;
}

/** A section of Home that starts with a few rows, and is left out when it has none. */
export function ShortList<Item>({ title, items, children }: ShortListProps<Item>): ReactElement | null {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const more = Math.min(SHOWN_NEXT, items.length - shown);
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      {items.slice(0, shown).map(children)}
      {more > 0 && (
        <Button label={`Show ${more} more`} variant="ghost" size="small" onPress={() => setShown(shown + more)} />
      )}
    </Section>
  );
}
