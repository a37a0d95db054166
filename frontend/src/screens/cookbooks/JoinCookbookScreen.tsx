import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { z } from 'zod';
import { OfflineBanner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { Header } from '@/components/common/Header';
import { PageIntro } from '@/components/common/PageIntro';
import { ScrollScreen } from '@/components/common/Screen';
import { parseInviteInput } from '@/domain/cookbooks/invites';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/styles/theme';
import { fontFamilies } from '@/styles/typography';

const formSchema = z.object({
  code: z.string().transform(parseInviteInput).pipe(z.string('An invite code has 8 letters and numbers.')),
});

export function JoinCookbookScreen({ navigation }: ScreenProps<'JoinCookbook'>): ReactNode {
  const isOnline = useIsOnline();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(formSchema), defaultValues: { code: '' } });
  const submitCode = handleSubmit(({ code }) => {
    Keyboard.dismiss();
    navigation.navigate('InviteAccept', { code });
  });
  return (
    <ScrollScreen header={<Header leading="close" />}>
      <PageIntro icon="key-outline" title="Join a cookbook">
        Type the code from your invite, or paste its link.
      </PageIntro>
      <OfflineBanner message="Joining needs a connection." />
      <FormField
        control={control}
        name="code"
        label="Invite code"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void submitCode()}
        style={styles.input}
      />
      <Button label="Continue" disabled={!isOnline} onPress={submitCode} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  input: { paddingVertical: spacing.lg, fontFamily: fontFamilies.semibold, fontSize: 24, letterSpacing: 3 },
});
