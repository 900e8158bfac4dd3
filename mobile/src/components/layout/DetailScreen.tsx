import type { ReactNode } from 'react';
import { makeStyles } from '../../theme';
import { LoadFailure } from '../Blank';
import { Card } from '../Card';
import { HistoryLink, type HistoryLinkProps } from '../HistoryLink';
import { IconSquare } from '../IconSquare';
import type { RecordCardProps } from '../RecordCard';
import { Text } from '../Text';
import { Columns } from './Columns';
import { NoRecord } from './NoRecord';
import { Screen, type ScreenProps } from './Screen';
import { Row, Stack } from './Stack';

type SummaryProps = Omit<RecordCardProps, 'onPress'>;

interface Props<Value> extends Pick<ScreenProps, 'title' | 'subtitle' | 'onRefresh'> {
  /** Undefined while it loads, and null if there is no such record. */
  record: Value | null | undefined;
  error?: unknown;
  /** The card at the top. Give its pill `large`. */
  summary: (record: Value) => SummaryProps;
  actions?: (record: Value) => ScreenProps['actions'];
  footer?: (record: Value) => ReactNode;
  children: (record: Value) => ReactNode;
  /** A second column when wide, and what follows `children` otherwise. */
  aside?: (record: Value) => ReactNode;
  /** Ends the screen with a way to this record's change history. */
  historyOf?: HistoryLinkProps;
}

function Summary({ title, subtitle, icon, tone, leading, pill, footer }: SummaryProps) {
  const styles = useStyles();
  return (
    <Card style={styles.summary}>
      <Row wrap>
        <Row style={styles.identity}>
          {leading ?? (icon && <IconSquare icon={icon} tone={tone} size={56} />)}
          <Stack grow gap="xs">
            <Text variant="heading" role="heading" aria-level={2} selectable>
              {title}
            </Text>
            {!!subtitle && <Text tone="muted">{subtitle}</Text>}
          </Stack>
        </Row>
        {!!pill && (
          <Row gap="sm" wrap>
            {pill}
          </Row>
        )}
      </Row>
      {footer}
    </Card>
  );
}

/** One record, with its loading, failed and not-found states. */
export function DetailScreen<Value>(props: Props<Value>) {
  const { record, error, summary, actions, footer, children, aside, historyOf, ...screen } = props;

  if (error) {
    return (
      <Screen {...screen}>
        <LoadFailure error={error} onRetry={screen.onRefresh} />
      </Screen>
    );
  }
  if (record === undefined || record === null) {
    return (
      <Screen {...screen}>
        <NoRecord loading={record === undefined} />
      </Screen>
    );
  }
  return (
    <Screen {...screen} actions={actions?.(record)} footer={footer?.(record)}>
      <Summary {...summary(record)} />
      <Columns aside={aside?.(record)}>{children(record)}</Columns>
      {historyOf && <HistoryLink {...historyOf} />}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  summary: { gap: space.lg },
  identity: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
}));
