import { TRUSTED_WAIT_MIN } from '@tam/core/daily/sending';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../sync/context';
import { useReviewerName } from '../../sync/use-reviewers';
import { Notice } from '../../ui/notice';
import { useSavedHere } from '../../ui/use-write';

/** Renders only once the outbox has stalled, so that a request in flight does not shift the form. */
export function UnsentNotice(): ReactNode {
  const reviewer = useReviewerName();
  const savedHere = useSavedHere();
  const isStalled = useStore(useAccount().outbox.stalled);
  if (!isStalled) return null;
  return (
    <Notice
      icon={CloudOff}
      title={savedHere}
      text={`It is sent by itself once you are online, and counts only then. If a wait of over ${TRUSTED_WAIT_MIN} min makes it late, ${reviewer} can accept your own time.`}
    />
  );
}
