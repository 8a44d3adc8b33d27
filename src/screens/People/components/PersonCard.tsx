import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, Chip, Row, Text } from '../../../components';
import { ROLE_APPEARANCE } from '../../../constants/roles';
import { spacing } from '../../../constants/theme';
import type { User } from '../../../services/userQueries';
import { styles } from '../styles';

interface PersonCardProps {
  person: Pick<User, 'displayName' | 'email' | 'role'>;
  isMuted?: boolean;
  onPress: () => void;
  /** Shown below the email. */
  children?: ReactNode;
}

export function PersonCard({
  person,
  isMuted = false,
  onPress,
  children,
}: PersonCardProps): ReactElement {
  const { t } = useTranslation('people');
  const { icon, color: roleColor } = ROLE_APPEARANCE[person.role];
  const color = isMuted ? 'textMuted' : roleColor;
  return (
    <Card onPress={onPress} style={styles.personCard}>
      <Avatar name={person.displayName} color={color} />
      <View style={styles.personText}>
        <Row wrap gap={spacing.xs}>
          <Text variant="heading" style={styles.personName}>
            {person.displayName}
          </Text>
          <Chip
            icon={icon}
            color={color}
            label={t(`shortRoles.${person.role}`)}
          />
        </Row>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {person.email}
        </Text>
        {children}
      </View>
    </Card>
  );
}
