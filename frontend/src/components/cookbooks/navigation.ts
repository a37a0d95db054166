import { navigationRef } from '@/navigation/navigationRef';

export function returnToCookbooks(): void {
  navigationRef.navigate('Tabs', { screen: 'Cookbooks' }, { pop: true });
}

/** Back from the cookbook then leads to the Cookbooks tab, not to the used invite. */
export function openJoinedCookbook(cookbookId: string): void {
  returnToCookbooks();
  navigationRef.navigate('CookbookDetail', { cookbookId });
}
