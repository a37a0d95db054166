import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Recipe, Revision } from '@/api/generated';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { formatDateTime } from '@/domain/dates';
import { summarizeChange } from '@/domain/lineage/summary';
import { joinSegments } from '@/domain/lineage/wordDiff';
import { usePerson } from '@/hooks/usePeople';
import { createStyles, spacing } from '@/styles/theme';
import { AUTHOR_AVATAR_SIZE, AuthoredSection } from './AuthoredSection';
import { OriginalPreview } from './OriginalPreview';
import { ReasonBubble } from './ReasonBubble';
import { SummarySpans } from './SummarySpans';

const badges = {
  pending: <Pill label="Not synced" tone="accentSoft" icon="cloud-upload-outline" />,
  current: <Pill label="Current" tone="primarySoft" />,
  past: null,
};

interface RevisionRowProps {
  recipe: Recipe;
  revision: Revision;
  status: keyof typeof badges;
  /** The oldest row has no line leading down from its avatar. */
  isOldest: boolean;
}

export function RevisionRow({ recipe, revision, status, isOldest }: RevisionRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { author_id: authorId, number: revisionNumber, reason } = revision;
  const { name } = usePerson(authorId);
  const time = formatDateTime(revision.created_at);
  const summary = summarizeChange(revision, { ...recipe, content: revision.snapshot });

  const body = (
    <>
      {!isOldest && <View style={styles.connector} />}
      <AuthoredSection authorId={authorId} heading={name} timeLabel={time} badge={badges[status]}>
        <Text variant="small" color="textMuted" style={styles.summary}>
          {status !== 'pending' && `Version ${revisionNumber} · `}
          <SummarySpans segments={summary} />
        </Text>
        <ReasonBubble authorId={authorId} reason={reason} />
        {revision.kind === 'created' && <OriginalPreview recipe={recipe} />}
      </AuthoredSection>
    </>
  );
  if (status === 'pending') return <View style={styles.row}>{body}</View>;
  return (
    <Touchable
      accessibilityLabel={`Version ${revisionNumber} by ${name}, ${time}: ${joinSegments(summary)}. ${reason ?? ''}`}
      onPress={() => navigation.navigate('Revision', { recipeId: recipe.id, revisionNumber })}
      style={styles.row}
    >
      {body}
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingLeft: spacing.lg, paddingRight: 40, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  connector: {
    position: 'absolute',
    top: AUTHOR_AVATAR_SIZE + 2 * spacing.xs,
    bottom: 0,
    left: spacing.lg + AUTHOR_AVATAR_SIZE / 2 - 1,
    width: 2,
    backgroundColor: colors.border,
  },
  summary: { marginTop: -spacing.xs, marginBottom: spacing.xs },
  chevron: { position: 'absolute', top: spacing.lg, right: spacing.lg },
}));
