import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AppInfoScreen } from '../screens/appInfo/AppInfoScreen';
import type { AppRouteParams } from '../screens/AppRouteParams';
import { BackupsScreen } from '../screens/backups/BackupsScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { IconPickerScreen } from '../screens/iconPicker/IconPickerScreen';
import { ImportReviewScreen } from '../screens/importReview/ImportReviewScreen';
import { IncomingShareScreen } from '../screens/incomingShare/IncomingShareScreen';
import { KeywordsScreen } from '../screens/keywords/KeywordsScreen';
import { NodeEditorScreen } from '../screens/nodeEditor/NodeEditorScreen';
import { OutlineScreen } from '../screens/outline/OutlineScreen';
import { PasswordFormScreen } from '../screens/password/PasswordFormScreen';
import { PasswordOptionsScreen } from '../screens/password/PasswordOptionsScreen';
import { PictureViewerScreen } from '../screens/pictureViewer/PictureViewerScreen';
import { PreferencesScreen } from '../screens/preferences/PreferencesScreen';
import { RecentlyDeletedScreen } from '../screens/recentlyDeleted/RecentlyDeletedScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { ShareComposerScreen } from '../screens/shareComposer/ShareComposerScreen';
import { TargetPickerScreen } from '../screens/targetPicker/TargetPickerScreen';
import { TreeBrowserScreen } from '../screens/treeBrowser/TreeBrowserScreen';

const Stack = createNativeStackNavigator<AppRouteParams>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerTitleAlign: 'center',
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  // iOS 26 otherwise swipes back from anywhere, which competes with colour sliders and picture panning.
  fullScreenGestureEnabled: false,
};

// These are not native modals, which would appear above notices and above the privacy cover.
const TASK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
};

export function AppStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen
        name="TreeBrowser"
        component={TreeBrowserScreen}
        initialParams={{ folderId: null }}
      />
      <Stack.Screen name="NodeEditor" component={NodeEditorScreen} />
      <Stack.Screen
        name="PictureViewer"
        component={PictureViewerScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name="Outline" component={OutlineScreen} />
      <Stack.Screen
        name="Search"
        component={SearchScreen}
        options={{ animation: 'fade', animationDuration: 200 }}
      />
      <Stack.Screen name="Preferences" component={PreferencesScreen} />
      <Stack.Screen name="PasswordOptions" component={PasswordOptionsScreen} />
      <Stack.Screen name="PasswordForm" component={PasswordFormScreen} />
      <Stack.Screen name="Backups" component={BackupsScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Keywords" component={KeywordsScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="AppInfo" component={AppInfoScreen} />
      <Stack.Group screenOptions={TASK_SCREEN_OPTIONS}>
        <Stack.Screen name="IconPicker" component={IconPickerScreen} />
        <Stack.Screen name="TargetPicker" component={TargetPickerScreen} />
        <Stack.Screen name="ShareComposer" component={ShareComposerScreen} />
        <Stack.Screen name="IncomingShare" component={IncomingShareScreen} />
        <Stack.Screen name="ImportReview" component={ImportReviewScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
