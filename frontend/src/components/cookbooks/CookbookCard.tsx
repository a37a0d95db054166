import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ActivitySummary, Cookbook } from '@/api/generated';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { Span, Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { describeCookbook } from '@/domain/cookbooks/contributors';
import { formatElapsedTime } from '@/domain/dates';
import { useHasNewActivity } from '@/hooks/useActivity';
import { usePerson } from '@/hooks/usePeople';
import { useCookbookRecipes } from '@/hooks/useRecipes';
import { useIsNarrow } from '@/hooks/useWindowClass';
import { createStyles, spacing } from '@/styles/theme';
import { AvatarStack } from './AvatarStack';
import { CoverMosaic } from './CoverMosaic';
import { openCookbook } from './navigation';

function LatestActivity({ entry, isNew }: { entry: ActivitySummary; isNew: boolean }): ReactNode {
  const styles = useStyles();
  const { name } = usePerson(entry.actor_id);
  return (
    <View style={[styles.row, styles.activity]}>
      <Avatar userId={entry.actor_id} size={20} />
      <Text variant="small" numberOfLines={2} style={styles.fill}>
        <Span font="semibold">{name}</Span>
        {` ${entry.kind} ${entry.recipe_title ?? 'the cookbook'}`}
      </Text>
      {isNew ? (
        <Pill label="New" tone="accent" />
      ) : (
        <Text variant="caption" color="textMuted">
          {formatElapsedTime(entry.created_at)}
        </Text>
      )}
    </View>
  );
}

function FamilyDetails({ cookbook, description }: { cookbook: Cookbook; description: string }): ReactNode {
  const styles = useStyles();
  const hasNewActivity = useHasNewActivity(cookbook);
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.familyDetails}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <Text variant="heading" numberOfLines={3}>
            {cookbook.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        </View>
        <AvatarStack userIds={cookbook.members.map((member) => member.user_id)} maxCount={isNarrow ? 3 : 5} />
      </View>
      {cookbook.latest_activity && <LatestActivity entry={cookbook.latest_activity} isNew={hasNewActivity} />}
    </View>
  );
}

function PersonalDetails({ cookbook, description }: { cookbook: Cookbook; description: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.personalDetails}>
      <Text variant="cardTitle" numberOfLines={2}>
        {cookbook.name}
      </Text>
      <View style={[styles.row, styles.privacy]}>
        <Icon name="lock-closed" size={12} color="textMuted" />
        <Text variant="caption" color="textMuted" style={styles.fill}>
          {description}
        </Text>
      </View>
    </View>
  );
}

/** A Family Cookbook's card fills the width; personal cookbooks sit two to a row. */
export function CookbookCard({ cookbook }: { cookbook: Cookbook }): ReactNode {
  const styles = useStyles();
  const recipes = useCookbookRecipes(cookbook.id);
  const description = describeCookbook(cookbook, recipes.length);
  const hasNewActivity = useHasNewActivity(cookbook);
  const isFamily = cookbook.kind === 'family';
  const Details = isFamily ? FamilyDetails : PersonalDetails;
  return (
    <Card style={styles.fill}>
      <Touchable
        accessibilityLabel={`${cookbook.name}, ${description}${hasNewActivity ? ', new activity' : ''}`}
        onPress={() => openCookbook(cookbook.id)}
        style={styles.touchable}
      >
        <CoverMosaic
          recipes={recipes}
          isStacked={!isFamily}
          style={isFamily ? styles.familyMosaic : styles.personalMosaic}
        />
        <Details cookbook={cookbook} description={description} />
      </Touchable>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  touchable: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  familyMosaic: { aspectRatio: 1.83 },
  personalMosaic: { aspectRatio: 1.04 },
  familyDetails: { gap: 14, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  personalDetails: { gap: 2, padding: spacing.md },
  privacy: { gap: spacing.xs },
  activity: { paddingTop: 14, borderTopWidth: 1, borderTopColor: colors.border },
}));
