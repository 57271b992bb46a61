export interface Autofill {}
