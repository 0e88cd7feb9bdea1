import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useWorkspace } from '../store';
import { EmptyView, SkeletonRows } from '../ui';

/** Stands where a link names a record that the device lacks: it is on its way, or it is not this workspace's. */
export function MissingRecord({ kind }: { kind: 'flow' | 'channel' }): ReactElement {
  const hasDirectory = useWorkspace() !== null;
  if (!hasDirectory) return <SkeletonRows count={3} />;
  return (
    <EmptyView icon={SearchX} message={`This workspace has no such ${kind}. Go back and pick one from the list.`} />
  );
}
