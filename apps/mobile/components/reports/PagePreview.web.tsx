import { type ReactElement, useEffect, useState } from "react";
import type { PrintablePage } from "../../services/device/printer";

/** The iframe's height tracks its content, so that only the screen scrolls. */
export function PagePreview({ title, html }: PrintablePage): ReactElement {
  const [body, setBody] = useState<HTMLElement>();
  const [height, setHeight] = useState<number>();
  useEffect(() => {
    if (!body) return;
    const observer = new ResizeObserver(() => setHeight(body.offsetHeight + 1));
    observer.observe(body);
    return () => observer.disconnect();
  }, [body]);
  return (
    <iframe
      title={title}
      srcDoc={html}
      sandbox="allow-same-origin"
      height={height}
      onLoad={(event) => setBody(event.currentTarget.contentDocument?.body)}
      className="w-full rounded-card bg-white"
    />
  );
}
