export type ChatServices = object;
