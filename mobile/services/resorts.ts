export interface ResortsServices {}
