export interface PlansServices {}
