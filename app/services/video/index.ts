export type VideoServices = object;
