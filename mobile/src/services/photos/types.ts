export interface PhotoServices {}
