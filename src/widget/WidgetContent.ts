import type { LucideIconData } from 'lucide-react-native';
import type { AppLink } from '../domain/appLink';
import type { ListProgress } from '../domain/listLine';
import type { ColorTokens } from '../theme/colorTokens';

export interface WidgetItem {
  readonly icon: LucideIconData;
  readonly iconColor: string;
  readonly title: string;
  readonly details?: string;
  readonly link: AppLink;
}

export interface ListContent {
  readonly type: 'list';
  readonly colors: ColorTokens;
  readonly rows: readonly WidgetItem[];
  readonly hiddenRowCount: number;
}

export interface CardContent extends WidgetItem {
  /** An "action" card draws its icon as a filled button. */
  readonly type: 'note' | 'action' | 'status';
  readonly colors: ColorTokens;
  /** Replaces `details` in a narrow widget. */
  readonly shortDetails?: string;
  readonly progress?: ListProgress;
}

/** Everything that a widget shows in one colour scheme. Other apps can read the drawn image. */
export type WidgetContent = ListContent | CardContent;
