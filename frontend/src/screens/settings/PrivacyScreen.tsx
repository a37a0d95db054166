import type { ReactNode } from 'react';
import { Header } from '@/components/common/Header';
import { PageIntro } from '@/components/common/PageIntro';
import { ScrollScreen } from '@/components/common/Screen';
import { FactGroup, type Fact } from '@/components/settings/FactGroup';

const VISIBILITY: Fact[] = [
  { icon: 'lock-closed-outline', text: 'Only you can open the recipes in your personal cookbooks.' },
  {
    icon: 'people-outline',
    text: 'A Family Cookbook is open only to the people invited to it. They see your display name, never your e-mail address.',
  },
];

const STORED_DATA: Fact[] = [
  {
    icon: 'server-outline',
    text: 'Your e-mail address, display name, subscription, recipes and their history, cart, and the photos and recordings you keep.',
  },
  {
    icon: 'brush-outline',
    text: 'Our own server reads what you capture and paints your covers. Videos are deleted once they have been read.',
  },
  { icon: 'shield-checkmark-outline', text: 'Everything is encrypted on its way between your phone and our server.' },
];

const CHOICES: Fact[] = [
  { icon: 'download-outline', text: 'Export all your recipes from Settings at any time.' },
  { icon: 'trash-outline', text: 'Delete your account from Settings, and your data is erased within 30 days.' },
];

export function PrivacyScreen(): ReactNode {
  return (
    <ScrollScreen header={<Header />}>
      <PageIntro icon="lock-closed-outline" title="Your privacy">
        Kinspoon shows no ads, has no analytics and never sells your data.
      </PageIntro>
      <FactGroup label="Who sees your recipes" facts={VISIBILITY} />
      <FactGroup label="What we keep" facts={STORED_DATA} />
      <FactGroup label="Your choices" facts={CHOICES} />
    </ScrollScreen>
  );
}
