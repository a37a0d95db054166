import type { ReactNode } from 'react';
import { Header } from '@/components/common/Header';
import { PageIntro } from '@/components/common/PageIntro';
import { ScrollScreen } from '@/components/common/Screen';
import { FactGroup, type Fact } from '@/components/settings/FactGroup';

const CONTENT_TERMS: Fact[] = [
  {
    icon: 'heart-outline',
    text: 'What you add stays yours. We store it only to show it to you and the people you invite.',
  },
  { icon: 'link-outline', text: "Capture other people's recipes only for your own and your family's use." },
  {
    icon: 'people-outline',
    text: 'Members can edit and copy what you add to a Family Cookbook, and it stays there if you leave.',
  },
  {
    icon: 'alert-circle-outline',
    text: 'Kinspoon can misread a recipe. Check amounts, times and allergens before you cook. Covers are illustrations.',
  },
];

const SUBSCRIPTION_TERMS: Fact[] = [
  { icon: 'card-outline', text: 'Your app store bills the subscription, and it renews until you cancel it there.' },
  {
    icon: 'calendar-outline',
    text: 'A free trial becomes a paid plan unless you cancel at least 24 hours before it ends.',
  },
  { icon: 'book-outline', text: 'You keep every recipe when a subscription ends.' },
];

export function TermsScreen(): ReactNode {
  return (
    <ScrollScreen header={<Header />}>
      <PageIntro icon="document-text-outline" title="Terms of use">
        What you agree to by using Kinspoon.
      </PageIntro>
      <FactGroup label="Your recipes" facts={CONTENT_TERMS} />
      <FactGroup label="Kinspoon Plus" facts={SUBSCRIPTION_TERMS} />
    </ScrollScreen>
  );
}
