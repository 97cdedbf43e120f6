import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { FolderId } from '../domain/treeNode';
import type { NewNoteOptions } from '../stores/editor/createEditedNode';

export type AppRouteParams = {
  TreeBrowser: { folderId: FolderId };
  NodeEditor: {
    nodeId: string;
    /** Present when nodeId was generated for a note that may not exist yet. */
    newNote?: NewNoteOptions;
    startsEditing?: boolean;
    /** Opens the note at its first match. */
    searchQuery?: string;
  };
  IconPicker: { nodeId: string };
  PictureViewer: { imagePath: string };
  TargetPicker: { operation: 'move' | 'copy'; nodeIds: readonly string[] };
  Outline: { folderId: FolderId };
  Search: { folderId: FolderId; keywordIds?: readonly string[] };
  ShareComposer: { nodeIds: readonly string[] };
  IncomingShare: undefined;
  Preferences: undefined;
  PasswordOptions: undefined;
  PasswordForm: { mode: 'set' | 'change' | 'remove' };
  Backups: undefined;
  Export: { nodeId: FolderId };
  ImportReview: undefined;
  Keywords: undefined;
  RecentlyDeleted: undefined;
  AppInfo: undefined;
};

export type AppScreenProps<Name extends keyof AppRouteParams> = NativeStackScreenProps<
  AppRouteParams,
  Name
>;
export type AppNavigation = NativeStackNavigationProp<AppRouteParams>;

export type AppRoute = {
  [Name in keyof AppRouteParams]: { key?: string; name: Name; params: AppRouteParams[Name] };
}[keyof AppRouteParams];
