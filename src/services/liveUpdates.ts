export interface LiveUpdates {}
