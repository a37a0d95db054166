import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, sizes, spacing } from '@/styles/theme';
import { fontFamilies, typography } from '@/styles/typography';
import { FieldError, FormInput } from './FormInput';
import type { LineProps } from './LineList';

export function SectionLineFields({
  lineId,
  label,
  handle,
  onSubmit,
}: LineProps & { onSubmit: () => void }): ReactNode {
  const styles = useStyles();
  const name = `ingredients.${lineId}.name` as const;
  return (
    <View style={styles.line}>
      <View style={styles.fill}>
        <FormInput
          name={name}
          line={{ lineId, field: 'text' }}
          accessibilityLabel={`${label} name`}
          placeholder="Section name, like For the crust"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={onSubmit}
          style={styles.input}
        />
        <FieldError names={[name]} />
      </View>
      {handle}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: {
    flexDirection: 'row',
    paddingLeft: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.accentTint,
  },
  fill: { flex: 1 },
  input: {
    width: '100%',
    minHeight: sizes.touchTarget,
    fontFamily: fontFamilies.semibold,
    fontSize: typography.small.fontSize,
    color: colors.accentText,
  },
}));
