export interface CallServices {}
