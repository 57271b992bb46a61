export interface Ads {}
