export interface DirectServices {}
