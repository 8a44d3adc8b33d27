import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ISSUE_TYPE_ICONS } from '../../constants/issueAppearance';
import { spacing } from '../../constants/theme';
import { useResolveUrl } from '../../hooks/useResolveUrl';
import { useFormatters } from '../../i18n';
import type { DisplayedIssue } from '../../types/issues';
import { formatIssueTitle } from '../../utils/issueFormat';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../layout/Row';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { Text } from '../Text';
import { IssueChips } from './IssueChips';

export const ISSUE_THUMBNAIL_SIZE = 68;

/** An issue in a list. Pressing it opens the issue. */
export function IssueCard({ issue }: { issue: DisplayedIssue }): ReactElement {
  const { t } = useTranslation('issues');
  const { formatDateTime, formatUnitLocation } = useFormatters();
  const navigation = useNavigation();
  const resolveUrl = useResolveUrl();
  const title = formatIssueTitle(t, issue);
  const [photo] = issue.photos;

  return (
    <Card
      borderColor={issue.isUrgent ? 'error' : undefined}
      onPress={() => navigation.navigate('IssueDetail', { issueId: issue.id })}
      style={styles.card}
    >
      <Row>
        <View aria-hidden>
          <PhotoThumbnail
            uri={photo && resolveUrl(photo.thumbnailUrl)}
            icon={ISSUE_TYPE_ICONS[issue.type].outlineIcon}
            accessibilityLabel={title}
            size={ISSUE_THUMBNAIL_SIZE}
          />
        </View>
        <View style={styles.text}>
          <Row gap={spacing.xs}>
            {issue.isUrgent && <Icon name="warning" size={18} color="error" />}
            <Text
              variant="bodyStrong"
              color={issue.isUrgent ? 'error' : 'text'}
              style={styles.text}
            >
              {title}
            </Text>
          </Row>
          {issue.unit && (
            <Text variant="caption">{formatUnitLocation(issue.unit)}</Text>
          )}
          <Row wrap style={styles.origin}>
            <Text variant="caption" color="textMuted" style={styles.property}>
              {issue.propertyName}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatDateTime(issue.createdAt, issue.timezone)}
            </Text>
          </Row>
        </View>
      </Row>
      {issue.note ? (
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {issue.note}
        </Text>
      ) : null}
      <IssueChips
        status={issue.status}
        outcome={issue.outcome}
        violationCount={
          issue.violationCount === 1 ? null : issue.violationCount
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  text: { flex: 1 },
  origin: { justifyContent: 'space-between', rowGap: 0 },
  property: { flexShrink: 1 },
});
