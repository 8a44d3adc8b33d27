import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, ChoiceChip, Row } from '../../../components';
import { ISSUE_TYPE_ICONS } from '../../../constants/issueAppearance';
import { spacing } from '../../../constants/theme';
import { ISSUE_CATEGORIES_BY_TYPE, ISSUE_TYPES } from '../../../domain';
import type { IssueSubject } from '../../../utils/issueFormat';
import { styles } from '../styles';

interface SubjectFieldsProps {
  value: IssueSubject;
  onChange: (changes: Partial<IssueSubject>) => void;
}

export function SubjectFields({
  value,
  onChange,
}: SubjectFieldsProps): ReactElement {
  const { t } = useTranslation('issues');
  return (
    <>
      <Row gap={spacing.sm}>
        {ISSUE_TYPES.map(type => {
          const isSelected = type === value.type;
          return (
            <ChoiceChip
              key={type}
              stacked
              icon={ISSUE_TYPE_ICONS[type][isSelected ? 'icon' : 'outlineIcon']}
              label={t(`types.${type}`)}
              selected={isSelected}
              onPress={() =>
                onChange({ type, category: isSelected ? value.category : null })
              }
            />
          );
        })}
      </Row>
      {/* The key resets the scroll position. */}
      <ChipRow key={value.type}>
        {ISSUE_CATEGORIES_BY_TYPE[value.type].map(category => {
          const isSelected = category === value.category;
          return (
            <ChoiceChip
              key={category}
              label={t(`categories.${category}`)}
              selected={isSelected}
              onPress={() =>
                onChange({ category: isSelected ? null : category })
              }
              style={styles.category}
            />
          );
        })}
      </ChipRow>
    </>
  );
}
