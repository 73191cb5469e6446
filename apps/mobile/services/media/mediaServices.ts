export type MediaServices = object;
