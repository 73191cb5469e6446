import type { Printer } from "./printer";

export const phonePrinter: Printer = {};
