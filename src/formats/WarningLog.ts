import { formatImportWarning, type ImportWarningKind } from '../strings/formatStrings';

const MAX_NAMES_PER_WARNING = 10;

/** Groups what an import skips or changes by cause, into one sentence for each cause. */
export class WarningLog {
  private readonly groups = new Map<ImportWarningKind, { count: number; names: string[] }>();

  /** `name` is the title or file name by which the user knows the affected item. */
  addWarning(kind: ImportWarningKind, name: string): void {
    const group = this.groups.get(kind) ?? { count: 0, names: [] };
    group.count += 1;
    if (group.names.length < MAX_NAMES_PER_WARNING) group.names.push(name);
    this.groups.set(kind, group);
  }

  hasWarning(kind: ImportWarningKind): boolean {
    return this.groups.has(kind);
  }

  formatWarnings(): string[] {
    return Array.from(this.groups, ([kind, { count, names }]) =>
      formatImportWarning(kind, count, names),
    );
  }
}
