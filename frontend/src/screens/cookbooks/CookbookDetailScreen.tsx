import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactNode } from 'react';
import type { Cookbook } from '@/api/generated';
import { CookbookActivity } from '@/components/cookbooks/CookbookActivity';
import { CookbookRecipes } from '@/components/cookbooks/CookbookRecipes';
import { MissingCookbook } from '@/components/cookbooks/MissingCookbook';
import { Segments } from '@/components/cookbooks/Segments';
import { useHasNewActivity, useReadPosition } from '@/hooks/useActivity';
import { useCookbook } from '@/hooks/useCookbooks';
import type { CookbooksStackParamList } from '@/navigation/types';
import { markActivitySeen } from '@/stores/seenActivity';

function FamilyCookbook({ cookbook }: { cookbook: Cookbook }): ReactNode {
  const [page, setPage] = useState<'recipes' | 'activity'>('recipes');
  const hasUnread = useHasNewActivity(cookbook);

  // What happened before the first visit is not marked as new.
  const isFirstVisit = useReadPosition(cookbook.id).lastSeenId === undefined;
  useEffect(() => {
    if (isFirstVisit) markActivitySeen(cookbook.id, cookbook.latest_activity?.id ?? 0);
  }, [isFirstVisit, cookbook]);

  const segments = (
    <Segments
      options={[
        { value: 'recipes', label: 'Recipes' },
        { value: 'activity', label: 'Activity', hasUnread },
      ]}
      selectedValue={page}
      onSelect={setPage}
    />
  );
  const Page = page === 'recipes' ? CookbookRecipes : CookbookActivity;
  return <Page cookbook={cookbook} segments={segments} />;
}

export function CookbookDetailScreen({
  route,
}: NativeStackScreenProps<CookbooksStackParamList, 'CookbookDetail'>): ReactNode {
  const cookbook = useCookbook(route.params.cookbookId);
  if (!cookbook) return <MissingCookbook />;
  const Content = cookbook.kind === 'family' ? FamilyCookbook : CookbookRecipes;
  return <Content key={cookbook.id} cookbook={cookbook} />;
}
