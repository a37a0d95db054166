import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CodeEntryScreen } from '@/screens/auth/CodeEntryScreen';
import { DisplayNameScreen } from '@/screens/auth/DisplayNameScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { PaywallScreen } from '@/screens/billing/PaywallScreen';
import { CameraCaptureScreen } from '@/screens/capture/CameraCaptureScreen';
import { LinkCaptureScreen } from '@/screens/capture/LinkCaptureScreen';
import { PasteCaptureScreen } from '@/screens/capture/PasteCaptureScreen';
import { VoiceCaptureScreen } from '@/screens/capture/VoiceCaptureScreen';
import { InviteAcceptScreen } from '@/screens/cookbooks/InviteAcceptScreen';
import { JoinCookbookScreen } from '@/screens/cookbooks/JoinCookbookScreen';
import { MembersScreen } from '@/screens/cookbooks/MembersScreen';
import { RecentlyDeletedScreen } from '@/screens/cookbooks/RecentlyDeletedScreen';
import { CookModeScreen } from '@/screens/cooking/CookModeScreen';
import { EditorScreen } from '@/screens/editor/EditorScreen';
import { OriginalScreen } from '@/screens/editor/OriginalScreen';
import { HistoryScreen } from '@/screens/lineage/HistoryScreen';
import { RevisionScreen } from '@/screens/lineage/RevisionScreen';
import { RecipeDetailScreen } from '@/screens/recipe/RecipeDetailScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { TermsScreen } from '@/screens/settings/TermsScreen';
import { useSessionStore } from '@/stores/session';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const signedOutScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
  </>
);

const firstRunScreens = <Stack.Screen name="DisplayName" component={DisplayNameScreen} />;

const signedInScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
    {/* From iOS 26 on, a swipe to the right anywhere goes back, which competes with panning a zoomed page. */}
    <Stack.Screen name="Original" component={OriginalScreen} options={{ fullScreenGestureEnabled: false }} />
    <Stack.Screen name="History" component={HistoryScreen} />
    <Stack.Screen name="Revision" component={RevisionScreen} />
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    {/* These are pushed screens that slide up: a native iOS modal would cover sheets and toasts. */}
    <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
      <Stack.Screen name="Editor" component={EditorScreen} />
      <Stack.Screen name="LinkCapture" component={LinkCaptureScreen} />
      <Stack.Screen name="PasteCapture" component={PasteCaptureScreen} />
      <Stack.Screen name="CameraCapture" component={CameraCaptureScreen} />
      <Stack.Screen name="VoiceCapture" component={VoiceCaptureScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
      <Stack.Screen name="CookMode" component={CookModeScreen} />
      <Stack.Screen name="JoinCookbook" component={JoinCookbookScreen} />
      <Stack.Screen name="InviteAccept" component={InviteAcceptScreen} />
    </Stack.Group>
  </>
);

export function RootNavigator(): ReactNode {
  const screens = useSessionStore(({ session }) => {
    if (!session) return signedOutScreens;
    return session.needsDisplayName ? firstRunScreens : signedInScreens;
  });
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {screens}
      {/* A new navigationKey closes these screens when the session begins or ends. */}
      <Stack.Group navigationKey={screens === signedInScreens ? 'signed-in' : 'signed-out'}>
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
