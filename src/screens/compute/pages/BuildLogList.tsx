import clsx from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getComputeId, type ComputeReference } from '@/cloudflare/compute';
import type { PagesDeployment } from '@/cloudflare/pagesDeployments';
import { Card } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { SectionHeader } from '@/components/Section';
import { SkeletonRows } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useCopy } from '@/hooks/useCopy';
import { usePagesBuildLog } from '@/hooks/usePagesProject';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';
import { formatCount } from '@/lib/formatNumber';
import { EmptyRow } from '../sections/ValueRows';

// The cause of a failure is at the end of a log, so a long one starts with its last lines.
const TAIL_LINE_COUNT = 40;
const ERROR_LINE = /\b(error|failed|fatal)\b/i;

type LogEntry =
  { kind: 'expander' } | { kind: 'line'; index: number; text: string };

type Props = {
  reference: ComputeReference;
  deployment: PagesDeployment;
  /** Scrolls with the log, above it. */
  children: ReactNode;
};

/** A log can have thousands of lines, so it is the screen's virtualized list. */
export function BuildLogList({
  reference,
  deployment,
  children,
}: Props): ReactNode {
  const logQuery = usePagesBuildLog(reference, deployment);
  const refreshScreen = useRefreshScreen(getComputeId(reference));
  const copyValue = useCopy();
  const [isExpanded, setIsExpanded] = useState(false);

  const lines = logQuery.data ?? [];
  const hiddenCount = isExpanded
    ? 0
    : Math.max(lines.length - TAIL_LINE_COUNT, 0);
  const entries = lines
    .map((text, index): LogEntry => ({ kind: 'line', index, text }))
    .slice(hiddenCount);
  if (hiddenCount > 0) entries.unshift({ kind: 'expander' });

  function renderEntry(entry: LogEntry): ReactNode {
    if (entry.kind === 'expander') {
      return (
        <Row
          title={`Show ${formatCount(hiddenCount, 'earlier line')}`}
          titleColor="primary"
          trailing={null}
          onPress={() => setIsExpanded(true)}
        />
      );
    }
    return (
      <Text
        selectable
        variant="mono"
        color={ERROR_LINE.test(entry.text) ? 'danger' : 'foreground'}
        className={clsx(
          'px-3.5',
          entry.index === 0 ? 'pt-3' : 'pt-0.5',
          entry.index === lines.length - 1 ? 'pb-3' : 'pb-0.5',
        )}
      >
        {entry.text}
      </Text>
    );
  }

  return (
    <CardList
      sections={[{ key: 'log', items: entries }]}
      getItemKey={entry =>
        entry.kind === 'line' ? String(entry.index) : entry.kind
      }
      renderItem={renderEntry}
      header={
        <View className="gap-3">
          {children}
          <SectionHeader
            title="Build log"
            trailing={
              lines.length > 0 && (
                <TextButton
                  label="Copy log"
                  onPress={() => copyValue(lines.join('\n'), 'Build log')}
                />
              )
            }
          />
        </View>
      }
      footer={
        <View className="pb-3">
          <QueryState
            query={logQuery}
            skeleton={<SkeletonRows rowCount={3} hasTile={false} />}
          >
            {() =>
              lines.length === 0 && (
                <Card>
                  <EmptyRow text="No build output" />
                </Card>
              )
            }
          </QueryState>
        </View>
      }
      onRefresh={refreshScreen}
    />
  );
}
