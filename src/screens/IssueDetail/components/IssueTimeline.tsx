import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconCircle, SectionTitle, Text } from '../../../components';
import {
  ISSUE_STATUS_APPEARANCE,
  type Appearance,
} from '../../../constants/issueAppearance';
import type { IssueEventKind } from '../../../domain';
import { useFormatters } from '../../../i18n';
import type { IssueDetail } from '../../../services/issueQueries';
import { styles } from '../styles';

const EVENT_APPEARANCE: Record<IssueEventKind, Appearance> = {
  ...ISSUE_STATUS_APPEARANCE,
  reported: { icon: 'camera', color: 'primary' },
  outcome_recorded: { icon: 'clipboard', color: 'skipped' },
};

interface IssueTimelineProps {
  events: IssueDetail['timeline'];
  timezone: string;
}

export function IssueTimeline({
  events,
  timezone,
}: IssueTimelineProps): ReactElement {
  const { t } = useTranslation('issues');
  const { formatDateTimeWithZone, formatShortName } = useFormatters();
  return (
    <>
      <SectionTitle title={t('detail.timeline')} />
      <Card>
        <View>
          {events.map(
            ({ kind, userName, occurredAt, outcome, note }, index) => {
              const isLast = index === events.length - 1;
              const details = [outcome && t(`outcomes.${outcome}`), note]
                .filter(Boolean)
                .join(' · ');
              return (
                <View key={index} accessible style={styles.event}>
                  <View style={styles.eventMarker}>
                    <IconCircle
                      variant="tinted"
                      size={36}
                      {...EVENT_APPEARANCE[kind]}
                    />
                    {!isLast && <View style={styles.eventLine} />}
                  </View>
                  <View
                    style={[styles.eventText, isLast && styles.lastEventText]}
                  >
                    <Text variant="bodyStrong">
                      {t(`events.${kind}`, { name: formatShortName(userName) })}
                    </Text>
                    {details ? <Text variant="caption">{details}</Text> : null}
                    <Text variant="caption" color="textMuted">
                      {formatDateTimeWithZone(occurredAt, timezone)}
                    </Text>
                  </View>
                </View>
              );
            },
          )}
        </View>
      </Card>
    </>
  );
}
