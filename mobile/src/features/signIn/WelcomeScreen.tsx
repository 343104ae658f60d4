import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  Column,
  createThemedStyles,
  Icon,
  LightStatusBar,
  Notice,
  Row,
  SPACING,
  Text,
  useTheme,
  WaveMark,
} from '@/design';
import { useSessionState, type SessionEndReason } from '@/features/account/sessionManager';
import { ProviderButtons } from '@/features/providerSignIn/ProviderButtons';

const HIGHLIGHTS = [
  { icon: Activity, text: 'See your medicine rise and fall through the week' },
  { icon: Utensils, text: 'Eat protein-first meals sized to your appetite' },
  { icon: MessageCircle, text: 'Message or call Nora, your AI nutrition coach' },
];

const SESSION_END_MESSAGES: Partial<Record<SessionEndReason, string>> = {
  expired: 'Please sign in again. Everything you logged is still on this phone.',
  deleted: 'Your account and its data have been deleted.',
};

export function WelcomeScreen(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const session = useSessionState();
  const sessionEndMessage =
    session.status === 'signedOut' && session.reason
      ? SESSION_END_MESSAGES[session.reason]
      : undefined;

  return (
    <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={styles.screen}>
      <LightStatusBar />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top + SPACING.xl, paddingBottom: insets.bottom + SPACING.xl },
        ]}
      >
        <Column gap="lg" style={styles.brand}>
          <View style={styles.halo}>
            <View style={styles.halo}>
              <WaveMark size={112} />
            </View>
          </View>
          <Column gap="xs" style={styles.brandText}>
            <Text role="heading" variant="figure" color="onHero" isCentered>
              Evenweek
            </Text>
            <Text variant="cardTitle" color="onHeroMuted" isCentered>
              Feel steady on your GLP-1, all week
            </Text>
          </Column>
        </Column>
        <Column gap="md">
          {HIGHLIGHTS.map(({ icon, text }) => (
            <Row key={text} gap="md">
              <View style={styles.iconTile}>
                <Icon icon={icon} color="onHero" />
              </View>
              <Column isFlexible>
                <Text color="onHero">{text}</Text>
              </Column>
            </Row>
          ))}
        </Column>
        <Column gap="md">
          {sessionEndMessage ? <Notice message={sessionEndMessage} /> : null}
          <ProviderButtons />
          <Button
            label="Continue with email"
            icon={Mail}
            variant="hero"
            onPress={() => router.push('/email')}
          />
          <Text variant="caption" color="onHeroMuted" isCentered>
            A wellness tool. It never advises on your dose.
          </Text>
        </Column>
      </ScrollView>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.xxl, paddingHorizontal: SPACING.xl },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  brandText: { alignSelf: 'stretch' },
  halo: { padding: SPACING.lg, borderRadius: 999, backgroundColor: 'rgba(255, 255, 255, 0.07)' },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    backgroundColor: colors.heroOverlay,
  },
}));
