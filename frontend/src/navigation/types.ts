import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type CookbooksStackParamList = {
  CookbookList: undefined;
  CookbookDetail: { cookbookId: string };
};

export type TabParamList = {
  Library: undefined;
  Cookbooks: NavigatorScreenParams<CookbooksStackParamList> | undefined;
  Cart: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  CodeEntry: { email: string };
  DisplayName: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RecipeDetail: { recipeId: string };
  Editor: { mode: 'new'; cookbookId?: string } | { mode: 'draft' | 'edit'; recipeId: string; cookbookId?: string };
  Original: { recipeId: string; pageIndex?: number };
  LinkCapture: { cookbookId?: string; sharedText?: string };
  PasteCapture: { cookbookId?: string; sharedText?: string };
  CameraCapture: { kind: 'card' | 'scan'; cookbookId?: string };
  VoiceCapture: { cookbookId?: string; draftId?: string };
  Paywall: undefined;
  CookMode: { recipeId: string };
  History: { recipeId: string };
  Revision: { recipeId: string; revisionNumber: number };
  Members: { cookbookId: string };
  JoinCookbook: undefined;
  InviteAccept: { code: string };
  RecentlyDeleted: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  Terms: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging requires an interface
    interface RootParamList extends RootStackParamList {}
  }
}
