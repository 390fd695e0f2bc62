import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, Icon, IconTile, Row, Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCurrentUser } from '../../../services/account/useCurrentUser';

/** Lets a long address wrap at its "@" rather than inside a word. */
const ZERO_WIDTH_SPACE = '\u200b';

function ProfileValue({ label, value }: { label: string; value: string | null }): ReactElement {
  return (
    <View>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="bodyStrong">{value}</Text>
    </View>
  );
}

export function ProfileCard({ onEdit }: { onEdit: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'profile']);
  const format = useFormatters();
  const { email, memberNo, birthDate, sex, heightCm } = useCurrentUser();

  return (
    <Card onPress={onEdit} accessibilityLabel={`${t('profile:edit.title')}, ${email}`}>
      <Row gap={spacing.md}>
        <IconTile icon={UserRound} />
        <View style={styles.identity}>
          <Text variant="bodyStrong">{email.replace('@', `${ZERO_WIDTH_SPACE}@`)}</Text>
          <Text variant="caption" color="muted">
            {t('memberNumber', { memberNo })}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="muted" />
      </Row>
      <Divider />
      <Row wrap justify="space-between" gap={spacing.md} style={styles.values}>
        <ProfileValue
          label={t('profile:birthDate.label')}
          value={birthDate && format.date(birthDate)}
        />
        <ProfileValue label={t('profile:sex.label')} value={sex && t(`profile:sex.${sex}`)} />
        <ProfileValue label={t('profile:height.label')} value={`${heightCm} cm`} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, gap: spacing.xxs },
  values: { paddingHorizontal: spacing.xs },
});
