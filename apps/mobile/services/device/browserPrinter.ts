import { addFontFaces } from "./pageFonts";
import type { Printer } from "./printer";

export const browserPrinter: Printer = {
  dialog: "print",
  embedFonts: (html) => addFontFaces(html, (font) => font.uri),
  async printPage({ title, html }) {
    const frame = Object.assign(document.createElement("iframe"), { title, srcdoc: html });
    frame.sandbox.add("allow-same-origin", "allow-modals");
    // Positioned off screen, because a frame with `display: none` loads no fonts.
    frame.style.cssText = "position: fixed; top: 0; left: -100vw; width: 100vw; border: 0; visibility: hidden";
    await new Promise((resolve) => {
      frame.addEventListener("load", resolve);
      document.body.append(frame);
    });
    await frame.contentDocument?.fonts.ready;
    // Chromium takes the PDF's default file name from the top-level document.
    const screenTitle = document.title;
    document.title = title;
    frame.contentWindow?.addEventListener("afterprint", () => {
      document.title = screenTitle;
      setTimeout(() => frame.remove());
    });
    frame.contentWindow?.print();
  },
  async deleteFiles() {},
};
