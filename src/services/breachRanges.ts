export interface BreachRanges {}
