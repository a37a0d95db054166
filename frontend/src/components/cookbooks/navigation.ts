import { navigationRef } from '@/navigation/navigationRef';
import type { TabParamList } from '@/navigation/types';

function openCookbooksTab(params: TabParamList['Cookbooks']): void {
  navigationRef.navigate('Tabs', { screen: 'Cookbooks', params }, { pop: true });
}

export function returnToCookbooks(): void {
  openCookbooksTab({ screen: 'CookbookList', pop: true });
}

/** With initial set to false, Back from the cookbook leads to the list even if the tab has not been opened yet. */
export function openCookbook(cookbookId: string): void {
  openCookbooksTab({ screen: 'CookbookDetail', params: { cookbookId }, initial: false });
}
