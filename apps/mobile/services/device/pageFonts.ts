import { Asset } from "expo-asset";
import { FONTS } from "../../theme/fonts";

const FONTS_BY_WEIGHT = { 400: FONTS["Outfit-Regular"], 700: FONTS["Outfit-Bold"] };

export async function addFontFaces(
  html: string,
  getFontUrl: (font: Asset) => string | Promise<string>,
): Promise<string> {
  const faces = await Promise.all(
    Object.entries(FONTS_BY_WEIGHT).map(
      async ([weight, font]) =>
        `@font-face { font-family: Outfit; font-weight: ${weight}; font-display: swap; src: url("${await getFontUrl(Asset.fromModule(font))}"); }`,
    ),
  );
  return html.replace("</head>", (closingTag) => `<style>${faces.join("")}</style>${closingTag}`);
}
