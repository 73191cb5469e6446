import { withAppFonts } from "./pageFonts";
import type { Printer } from "./printer";

export const browserPrinter: Printer = {
  outlet: "print",
  typeset: (html) => withAppFonts(html, (font) => font.uri),
  async send({ title, html }) {
    const frame = Object.assign(document.createElement("iframe"), { title, srcdoc: html });
    frame.sandbox.add("allow-same-origin", "allow-modals");
    // A frame that isn't displayed loads no fonts.
    frame.style.cssText = "position: fixed; top: 0; left: -100vw; width: 100vw; border: 0; visibility: hidden";
    await new Promise((loaded) => {
      frame.addEventListener("load", loaded);
      document.body.append(frame);
    });
    await frame.contentDocument?.fonts.ready;
    frame.contentWindow?.addEventListener("afterprint", () => setTimeout(() => frame.remove()));
    frame.contentWindow?.print();
  },
};
