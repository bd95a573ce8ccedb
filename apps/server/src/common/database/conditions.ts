/** Builds a WHERE clause from the filters that are given, with every value as a parameter. */
export class Conditions {
  readonly values: unknown[] = [];
  private readonly clauses: string[] = [];

  /** Each `?` takes the next value. The clause is left out if one of them is undefined or null. */
  add(clause: string, ...values: unknown[]): this {
    if (values.some((value) => value === undefined || value === null))
      return this;
    this.clauses.push(
      clause.replace(/\?/g, () => this.parameter(values.shift())),
    );
    return this;
  }

  parameter(value: unknown): string {
    return `$${this.values.push(value)}`;
  }

  toString(): string {
    return this.clauses.join(" AND ");
  }
}
