export interface LocationServices {}
