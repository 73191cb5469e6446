import { Asset } from "expo-asset";
import { FONTS } from "../../theme/fonts";

const FONTS_BY_WEIGHT = { 400: FONTS["Outfit-Regular"], 700: FONTS["Outfit-Bold"] };

export async function withAppFonts(html: string, urlOf: (font: Asset) => string | Promise<string>): Promise<string> {
  const faces = await Promise.all(
    Object.entries(FONTS_BY_WEIGHT).map(
      async ([weight, font]) =>
        `@font-face { font-family: Outfit; font-weight: ${weight}; font-display: swap; src: url("${await urlOf(Asset.fromModule(font))}"); }`,
    ),
  );
  return html.replace("</head>", (end) => `<style>${faces.join("")}</style>${end}`);
}
