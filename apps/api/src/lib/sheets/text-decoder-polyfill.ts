import { TextDecoder } from "@exodus/bytes/encoding.js";

// Node 20's TextDecoder decodes windows-1252 as ISO-8859-1, which turns ’, – and š into control characters.
globalThis.TextDecoder = TextDecoder;
