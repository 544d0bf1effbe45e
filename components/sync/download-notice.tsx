import { Callout } from '@/components/common/callout';
import { useFirstDownloadEnded, useSyncStatus } from '@/hooks/use-sync-status';

/** Goes above any totals, which fall short until the first download has ended. */
export function DownloadNotice() {
  return useFirstDownloadEnded() ? null : <Downloading />;
}

function Downloading() {
  const { problem } = useSyncStatus();
  return problem ? (
    <Callout tone="caution" message={`Your work has not all arrived, so totals are not final. ${problem}`} />
  ) : (
    <Callout message="Fetching your work… Totals are not final yet." />
  );
}
