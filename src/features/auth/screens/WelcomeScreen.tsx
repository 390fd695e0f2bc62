import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, GradientFill, InlineError, Logo, Row, Screen, Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import type { RootScreenProps } from '../../../navigation/routes';
import { useDependencies } from '../../../platform/dependencies';
import { LanguageSwitch } from '../components/LanguageSwitch';
import { SignOutNotice } from '../components/SignOutNotice';
import { WelcomeIllustration } from '../components/WelcomeIllustration';
import { usePasskeySignIn } from '../hooks/useSignIn';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { gradients } = useTheme();
  const { passkeys } = useDependencies();
  const passkeySignIn = usePasskeySignIn();

  return (
    <Screen
      offlineMessage={t('offline')}
      background={
        <View style={styles.gradient}>
          <GradientFill colors={gradients.welcome} direction="vertical" />
        </View>
      }
      header={
        <Row style={styles.header}>
          <Logo size={36} />
          <Text variant="value" style={styles.appName}>
            {t('common:appName')}
          </Text>
          <LanguageSwitch />
        </Row>
      }
      footer={
        <>
          <InlineError error={passkeySignIn.error} />
          <Button
            icon={Mail}
            label={t('welcome.continueWithEmail')}
            onPress={() => {
              passkeySignIn.reset();
              navigation.navigate('EmailEntry');
            }}
          />
          {passkeys.isSupported() && (
            <Button
              variant="secondary"
              icon={KeyRound}
              label={t('welcome.signInWithPasskey')}
              loading={passkeySignIn.isPending}
              onPress={() => passkeySignIn.mutate()}
            />
          )}
        </>
      }
    >
      <SignOutNotice />
      <View style={styles.pitch}>
        <WelcomeIllustration />
        <View style={styles.texts}>
          <Text role="heading" variant="title">
            {t('welcome.title')}
          </Text>
          <Text color="muted">{t('welcome.message')}</Text>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: '55%' },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  appName: { flex: 1 },
  pitch: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.lg },
  texts: { gap: spacing.md },
});
