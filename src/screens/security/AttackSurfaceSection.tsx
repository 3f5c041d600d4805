import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SEVERITIES, type Severity } from '@/cloudflare/severity';
import type { SecurityInsight } from '@/cloudflare/insights';
import type { Zone } from '@/cloudflare/zones';
import { Card, CardBlock } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Skeleton, SkeletonBar } from '@/components/Skeleton';
import { useInsights } from '@/hooks/useInsights';
import { useIsPro } from '@/hooks/usePro';
import { formatCount } from '@/lib/formatNumber';
import { LockedReportNotice } from '@/modals/security/LockedReportNotice';
import { getAccessibleData } from '@/query/accessibleData';
import { IssueRow } from './IssueRow';
import { SeverityCounts } from './SeverityCounts';

type Props = { zone: Zone };

function ReportSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card>
        <CardBlock className="gap-2.5">
          <SkeletonBar className="mt-1 h-2" />
          <View className="flex-row justify-around">
            {SEVERITIES.map(severity => (
              <SkeletonBar key={severity} className="mt-1.5 h-10 w-10" />
            ))}
          </View>
        </CardBlock>
        <Row
          leading={<SkeletonBar className="h-10 w-10" />}
          title={<SkeletonBar className="h-3 w-3/4" />}
        />
        <Row title={<SkeletonBar className="h-3 w-1/3" />} />
      </Card>
    </Skeleton>
  );
}

function ReportCard({
  zone,
  insights,
}: Props & { insights: SecurityInsight[] }): ReactNode {
  const [mostSevereInsight] = insights;

  function openIssues(severity?: Severity): void {
    router.navigate({
      pathname: '/zones/[zoneId]/security-issues',
      params: { zoneId: zone.id, severity },
    });
  }

  return (
    <Card>
      <SeverityCounts insights={insights} onSelect={openIssues} />
      {mostSevereInsight ? (
        <IssueRow zone={zone} insight={mostSevereInsight} />
      ) : (
        <Row
          leading={<IconTile icon={ShieldCheck} color="success" />}
          title="No open issues"
          subtitle="Cloudflare scans at least once a week"
        />
      )}
      {insights.length > 1 && (
        <Row
          title={`See all ${formatCount(insights.length, 'issue')}`}
          titleColor="primary"
          onPress={openIssues}
        />
      )}
    </Card>
  );
}

export function AttackSurfaceSection({ zone }: Props): ReactNode {
  const insightsQuery = useInsights(zone.id);
  const isPro = useIsPro();
  const issueCount = getAccessibleData(insightsQuery)?.length ?? 0;
  const hasCount = isPro && issueCount > 0;

  return (
    <Section
      title="Attack surface"
      trailing={hasCount && formatCount(issueCount, 'open issue')}
    >
      {isPro ? (
        <QueryState query={insightsQuery} skeleton={<ReportSkeleton />}>
          {insights => <ReportCard zone={zone} insights={insights} />}
        </QueryState>
      ) : (
        <LockedReportNotice />
      )}
    </Section>
  );
}
