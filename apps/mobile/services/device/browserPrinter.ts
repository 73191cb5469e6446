import type { Printer } from "./printer";

export const browserPrinter: Printer = {};
