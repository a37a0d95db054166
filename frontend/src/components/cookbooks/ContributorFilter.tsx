import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { IconBadge } from '@/components/common/IconBadge';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { Contributor } from '@/domain/cookbooks/contributors';
import { formatCount } from '@/domain/formatting';
import { usePerson } from '@/hooks/usePeople';
import { createStyles, radii, sizes, spacing } from '@/styles/theme';

interface OptionProps {
  recipeCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function Option({
  label,
  picture,
  recipeCount,
  isSelected,
  onPress,
}: OptionProps & { label: string; picture: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${label}, ${formatCount(recipeCount, 'recipe')}`}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>{picture}</View>
      <View style={[styles.count, isSelected && styles.selectedCount]}>
        <Text variant="micro" color={isSelected ? 'onPrimary' : 'text'} allowFontScaling={false}>
          {recipeCount}
        </Text>
      </View>
      <Text
        variant="caption"
        font={isSelected ? 'semibold' : 'regular'}
        color={isSelected ? 'text' : 'textMuted'}
        numberOfLines={label.includes(' ') ? 2 : 1}
        maxFontSizeMultiplier={1.3}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

function PersonOption({ userId, ...props }: OptionProps & Contributor): ReactNode {
  const { name } = usePerson(userId);
  return <Option {...props} label={name} picture={<Avatar userId={userId} size={sizes.touchTarget} />} />;
}

interface ContributorFilterProps {
  contributors: Contributor[];
  /** Undefined selects everyone. */
  selectedUserId: string | undefined;
  onSelect: (userId: string | undefined) => void;
}

export function ContributorFilter({ contributors, selectedUserId, onSelect }: ContributorFilterProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Added by"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.options}
    >
      <Option
        label="All"
        picture={<IconBadge icon="people" tone="primarySoft" size={sizes.touchTarget} isRound />}
        recipeCount={contributors.reduce((sum, { recipeCount }) => sum + recipeCount, 0)}
        isSelected={selectedUserId === undefined}
        onPress={() => onSelect(undefined)}
      />
      {contributors.map((contributor) => (
        <PersonOption
          key={contributor.userId}
          {...contributor}
          isSelected={contributor.userId === selectedUserId}
          onPress={() => onSelect(contributor.userId)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  options: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  option: {
    width: 61,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.thumbnail,
  },
  ring: { padding: 2, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.transparent },
  selectedRing: { borderColor: colors.primary },
  count: {
    position: 'absolute',
    top: 34,
    right: 0,
    minWidth: sizes.pill,
    height: sizes.pill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.chipBackground,
  },
  selectedCount: { backgroundColor: colors.primary },
}));
