import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChip, FieldFrame, Row } from '../../../components';
import { ROLE_APPEARANCE } from '../../../constants/roles';
import { spacing } from '../../../constants/theme';
import { ROLES, type Role } from '../../../domain';
import { styles } from '../styles';

interface RoleFieldProps {
  value: Role;
  onChange: (role: Role) => void;
}

export function RoleField({ value, onChange }: RoleFieldProps): ReactElement {
  const { t } = useTranslation('people');
  return (
    <FieldFrame label={t('role')} hint={t(`roleDescriptions.${value}`)}>
      <Row wrap gap={spacing.sm}>
        {ROLES.map(role => (
          <ChoiceChip
            key={role}
            stacked
            icon={ROLE_APPEARANCE[role].icon}
            label={t(`shortRoles.${role}`)}
            selected={role === value}
            onPress={() => onChange(role)}
            style={styles.roleTile}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
