export interface PocketServices {}
