export interface StaffServices {}
