import type { SourceKind } from '@/api/generated';
import type { IconName } from '@/components/common/Icon';
import { MAX_PAGE_COUNTS, MAX_VIDEO_MINUTES, MAX_VOICE_MINUTES } from '@/domain/capture/sources';

interface SourceDetails {
  icon: IconName;
  label: string;
  description: string;
  /** Completes "Uploading your …". */
  noun: string;
}

export const SOURCE_DETAILS: Record<SourceKind, SourceDetails> = {
  link: { icon: 'link', label: 'Link', description: 'Paste it from any recipe site', noun: 'link' },
  photo: { icon: 'image-outline', label: 'Photo', description: 'From your gallery', noun: 'photo' },
  manual: { icon: 'create-outline', label: 'Manual', description: 'Type or paste it', noun: 'recipe' },
  card: { icon: 'scan-outline', label: 'Card scan', description: `Up to ${MAX_PAGE_COUNTS.card} pages`, noun: 'card' },
  voice: {
    icon: 'mic-outline',
    label: 'Voice note',
    description: `Up to ${MAX_VOICE_MINUTES} minutes`,
    noun: 'voice note',
  },
  video: { icon: 'videocam-outline', label: 'Video', description: `Up to ${MAX_VIDEO_MINUTES} minutes`, noun: 'video' },
  scan: { icon: 'documents-outline', label: 'Document scan', description: 'Books and clippings', noun: 'pages' },
};
