export * from "./calendar";
export * from "./mastery";
export * from "./outcomes";
export * from "./planning";
export * from "./program";
export * from "./rates";
export * from "./session-state";
export * from "./trends";
