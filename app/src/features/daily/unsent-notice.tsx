import { TRUSTED_WAIT_MIN } from '@tam/core/daily/sending';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useReviewerName } from '../../sync/use-reviewers';
import { Notice } from '../../ui/notice';
import { useSavedHere } from '../../ui/use-write';

export function UnsentNotice(): ReactNode {
  const reviewer = useReviewerName();
  return (
    <Notice
      icon={CloudOff}
      title={useSavedHere()}
      text={`It is sent by itself once you are online, and counts only then. If a wait of over ${TRUSTED_WAIT_MIN} min makes it late, ${reviewer} can accept your own time.`}
    />
  );
}
