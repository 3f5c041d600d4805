import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Zone } from '@/cloudflare/zones';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { ModalScreen } from '@/components/ModalScreen';
import { Notice } from '@/components/Notice';
import { OfflineBanner } from '@/components/OfflineBanner';
import { SwitchRow } from '@/components/SwitchRow';
import type { DnsRecord } from '@/dns/types';
import { parseZoneFile } from '@/dns/zone-file/parseZoneFile';
import { planImport } from '@/dns/zone-file/planImport';
import { useZoneReference } from '@/hooks/useDnsRecords';
import { useDnsReview } from '@/hooks/useDnsReview';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useClose } from '@/hooks/useSheets';
import { formatCount } from '@/lib/formatNumber';
import { buildImportReview } from './buildImportReview';
import { ImportSummary } from './ImportSummary';
import { PreviewRow } from './PreviewRow';
import { getPreviewSections } from './previewSections';
import type { ImportSource } from './SourcePicker';

type Props = {
  zone: Zone;
  source: ImportSource;
  records: DnsRecord[];
  recordsUpdatedAt: number;
  onChangeSource: () => void;
};

export function ImportPreview({
  zone,
  source,
  records,
  recordsUpdatedAt,
  onChangeSource,
}: Props): ReactNode {
  const zoneReference = useZoneReference(zone);
  const openReview = useDnsReview();
  const isOffline = useIsOffline();
  const close = useClose();
  const [hasAbsoluteTargets, setHasAbsoluteTargets] = useState(false);
  const [deletesAbsent, setDeletesAbsent] = useState(false);

  const file = useMemo(
    () => parseZoneFile(source.text, zone.name, { hasAbsoluteTargets }),
    [source.text, zone.name, hasAbsoluteTargets],
  );
  const plan = useMemo(
    () => planImport(file, records, zone, { deletesAbsent }),
    [file, records, zone, deletesAbsent],
  );
  const isUpToDate =
    plan.changes.length === 0 &&
    plan.unchanged.length > 0 &&
    file.errors.length === 0;

  const header = (
    <View className="gap-3 pb-3">
      <OfflineBanner updatedAt={recordsUpdatedAt} />
      <ImportSummary
        sourceName={source.name}
        file={file}
        plan={plan}
        onChangeSource={onChangeSource}
      />
      {file.records.length === 0 && (
        <Notice
          icon={FileX}
          color="warning"
          title="No records to import"
          message={`Check that this is a BIND zone file for ${zone.displayName}, saved as UTF-8 text.`}
        />
      )}
      {file.records.length > 0 && file.errors.length > 0 && (
        <Banner
          icon={TriangleAlert}
          text="Lines with errors are left out. Nothing is deleted while the file has errors."
        />
      )}
      {isUpToDate && (
        <Notice
          icon={CircleCheck}
          color="success"
          title="Nothing to add or change"
          message="The domain already has every record that can be imported."
        />
      )}
      {file.ambiguousTargets.length > 0 && (
        <Card>
          <SwitchRow
            title="Targets are full names"
            subtitle="Turn on if the file leaves out the final dot"
            isOn={hasAbsoluteTargets}
            onChange={setHasAbsoluteTargets}
          />
        </Card>
      )}
      {plan.absent.length > 0 && (
        <Card>
          <SwitchRow
            title="Delete other records"
            subtitle={`${formatCount(plan.absent.length, 'record')} not in the file will be ${deletesAbsent ? 'deleted' : 'kept'}`}
            isOn={deletesAbsent}
            onChange={setDeletesAbsent}
          />
        </Card>
      )}
    </View>
  );

  const footer =
    plan.changes.length > 0 ? (
      <Button
        label={`Review ${formatCount(plan.changes.length, 'change')}`}
        isDisabled={isOffline}
        onPress={() =>
          openReview(buildImportReview(file, plan, zoneReference), {
            replacesScreen: true,
          })
        }
      />
    ) : (
      <Button variant="secondary" label="Done" onPress={close} />
    );

  return (
    <ModalScreen
      hasOwnScrollView
      title="Import records"
      subtitle={zone.displayName}
      footer={footer}
    >
      <CardList
        header={header}
        sections={getPreviewSections(file, plan)}
        getItemKey={item => item.key}
        renderItem={item => <PreviewRow item={item} zoneName={zone.name} />}
      />
    </ModalScreen>
  );
}
