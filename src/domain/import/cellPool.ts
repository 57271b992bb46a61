import type { Cell } from "./columns";

/** The cells of one row. Reading a field takes its cell, so that the remaining ones can be kept elsewhere. */
export class CellPool<Field> {
  private readonly remainingCells: Set<Cell<Field>>;
  /** Each list is ordered by rank. */
  private readonly cellsByField = new Map<Field | null, Cell<Field>[]>();

  constructor(cells: Cell<Field>[]) {
    this.remainingCells = new Set(cells.filter((cell) => cell.value !== ""));
    const rankedCells = [...this.remainingCells].sort(
      (first, second) => first.column.rank - second.column.rank,
    );
    for (const cell of rankedCells) {
      const fieldCells = this.cellsByField.get(cell.column.field);
      if (fieldCells) fieldCells.push(cell);
      else this.cellsByField.set(cell.column.field, [cell]);
    }
  }

  /** Returns the value of `field` without taking it, or an empty string. */
  peekValue(field: Field): string {
    return this.cellsByField.get(field)?.[0]?.value ?? "";
  }

  hasAnyField(fields: Field[]): boolean {
    return fields.some((field) => this.peekValue(field) !== "");
  }

  takeValue(field: Field): string {
    const cell = this.cellsByField.get(field)?.shift();
    if (!cell) return "";
    this.remainingCells.delete(cell);
    return cell.value;
  }

  /** Takes the best-ranked cell of `field` that `isMatch` accepts. */
  takeCell(
    field: Field | null,
    isMatch: (cell: Cell<Field>) => boolean = () => true,
  ): Cell<Field> | undefined {
    const cells = this.cellsByField.get(field) ?? [];
    const cell = cells.find(isMatch);
    if (!cell) return undefined;
    cells.splice(cells.indexOf(cell), 1);
    this.remainingCells.delete(cell);
    return cell;
  }

  takeAllValues(field: Field): string[] {
    const cells = this.cellsByField.get(field)?.splice(0) ?? [];
    for (const cell of cells) this.remainingCells.delete(cell);
    return cells.map((cell) => cell.value);
  }

  /** A value that `parseValue` rejects with null remains in the pool. */
  takeParsedValue<Value>(field: Field, parseValue: (text: string) => Value | null): Value | null {
    const text = this.peekValue(field);
    const value = text === "" ? null : parseValue(text);
    if (value !== null) this.takeValue(field);
    return value;
  }

  /** In file order. */
  listRemainingCells(): Cell<Field>[] {
    return [...this.remainingCells];
  }
}
