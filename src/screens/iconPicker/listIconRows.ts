import { foldText, includesAllTerms, parseSearchTerms } from '../../domain/search/foldText';
import { PICTURE_STRINGS } from '../../strings/appearanceStrings';
import { ICON_GROUPS, type IconGroupName } from '../../theme/icons/iconCatalog';

export interface IconRowData {
  readonly iconIds: readonly string[];
  /** Set on the first row of a group. */
  readonly groupTitle: string | null;
  readonly endsGroup: boolean;
}

export function formatIconName(iconId: string): string {
  return iconId.replace(/-\d+$/, '').replaceAll('-', ' ');
}

/** The icons whose name or group matches query, in rows of columnCount. */
export function listIconRows(query: string, columnCount: number): IconRowData[] {
  const terms = parseSearchTerms(query);
  const rows: IconRowData[] = [];
  for (const [groupName, icons] of Object.entries(ICON_GROUPS)) {
    const groupTitle = PICTURE_STRINGS.groupNames[groupName as IconGroupName];
    const iconIds = Object.keys(icons).filter((iconId) =>
      includesAllTerms(foldText(`${groupTitle} ${iconId}`), terms),
    );
    for (let startIndex = 0; startIndex < iconIds.length; startIndex += columnCount) {
      const endIndex = startIndex + columnCount;
      rows.push({
        iconIds: iconIds.slice(startIndex, endIndex),
        groupTitle: startIndex === 0 ? groupTitle : null,
        endsGroup: endIndex >= iconIds.length,
      });
    }
  }
  return rows;
}
