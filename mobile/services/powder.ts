export interface PowderServices {}
