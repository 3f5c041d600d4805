import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getDashboardUrl } from '@/cloudflare/dashboardUrls';
import type { SecurityInsight } from '@/cloudflare/insights';
import type { Zone } from '@/cloudflare/zones';
import { Button } from '@/components/Button';
import { Card, CardBlock } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { SeverityBadge } from '@/components/SeverityBadge';
import { Sheet } from '@/components/Sheet';
import { SkeletonRows } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useDismissInsight, useInsights } from '@/hooks/useInsights';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useIsPro } from '@/hooks/usePro';
import { useClose } from '@/hooks/useSheets';
import { toDisplayName } from '@/lib/domainNames';
import { formatDate } from '@/lib/formatTime';
import { describeInsight, type InsightCategory } from './insightDescriptions';
import { LockedReportNotice } from './LockedReportNotice';

const DNS_CATEGORIES: InsightCategory[] = [
  'dangling_record',
  'unproxied_record',
  'email',
];

type Props = { zone: Zone; insightId: string };

function Paragraph({
  title,
  text,
}: {
  title: string;
  text: string;
}): ReactNode {
  return (
    <CardBlock className="gap-1">
      <Text role="heading" variant="section" color="primary">
        {title}
      </Text>
      <Text selectable>{text}</Text>
    </CardBlock>
  );
}

function IssueDetails({
  zone,
  insight,
}: {
  zone: Zone;
  insight: SecurityInsight;
}): ReactNode {
  const dismissal = useDismissInsight(zone);
  const isOffline = useIsOffline();
  const close = useClose();
  const { category, title, risk, advice } = describeInsight(insight);
  const resolveUrl =
    insight.resolveUrl ||
    getDashboardUrl(zone.accountId, zone.name, 'security');

  function openDnsTab(): void {
    router.dismissTo({
      pathname: '/zones/[zoneId]',
      params: { zoneId: zone.id, tab: 'dns' },
    });
  }

  async function dismissIssue(): Promise<void> {
    if (await dismissal.run(insight)) close();
  }

  const footer = (
    <>
      {DNS_CATEGORIES.includes(category) ? (
        <Button label="Open DNS records" onPress={openDnsTab} />
      ) : (
        <Button
          icon={ExternalLink}
          label="Fix at Cloudflare"
          onPress={() => openURL(resolveUrl)}
        />
      )}
      {insight.isDismissible && (
        <Button
          variant="secondary"
          icon={EyeOff}
          label="Dismiss"
          isLoading={dismissal.isPending}
          isDisabled={isOffline}
          onPress={dismissIssue}
        />
      )}
    </>
  );

  return (
    <Sheet
      title={title}
      footer={footer}
      subtitle={toDisplayName(insight.subject || zone.name)}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <SeverityBadge severity={insight.severity} />
        {insight.detectedAt !== '' && (
          <Text variant="caption" color="muted">
            First seen {formatDate(insight.detectedAt)}
          </Text>
        )}
      </View>
      <Card>
        {risk !== undefined && <Paragraph title="Why it matters" text={risk} />}
        <Paragraph title="What to do" text={advice} />
      </Card>
      <Text variant="caption" color="muted" className="px-0.5">
        A fixed issue stays listed until Cloudflare’s next scan.
      </Text>
    </Sheet>
  );
}

export function IssueSheet({ zone, insightId }: Props): ReactNode {
  const insightsQuery = useInsights(zone.id);
  const isPro = useIsPro();
  // A dismissed insight leaves the list while the sheet is still closing.
  const [insight, setInsight] = useState<SecurityInsight>();
  const listedInsight = insightsQuery.data?.find(({ id }) => id === insightId);
  if (!insight && listedInsight) setInsight(listedInsight);

  if (isPro && insight) return <IssueDetails zone={zone} insight={insight} />;
  return (
    <Sheet title="Security issue" subtitle={zone.displayName}>
      {isPro ? (
        <QueryState
          query={insightsQuery}
          skeleton={<SkeletonRows rowCount={3} hasTile={false} />}
        >
          {() => (
            <Notice
              icon={ShieldCheck}
              color="success"
              title="This issue is no longer open"
              message="It has been fixed or dismissed."
            />
          )}
        </QueryState>
      ) : (
        <LockedReportNotice />
      )}
    </Sheet>
  );
}
