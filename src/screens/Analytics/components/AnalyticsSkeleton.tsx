import type { ReactElement } from 'react';

import { Card, Row, Skeleton } from '../../../components';
import { styles } from '../styles';

function FigureSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width={90} height={12} />
      <Skeleton width={110} height={26} />
    </>
  );
}

export function BarsSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={36} />
      <Skeleton height={36} />
      <Skeleton height={36} />
    </>
  );
}

export function AnalyticsSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <FigureSkeleton />
        <Skeleton height={148} />
        <Skeleton width="70%" height={14} />
      </Card>
      <Row>
        <Card style={styles.fill}>
          <FigureSkeleton />
        </Card>
        <Card style={styles.fill}>
          <FigureSkeleton />
        </Card>
      </Row>
      <BarsSkeleton />
    </>
  );
}
