import { checkInRoutes } from '@tam/core/check-ins/contract';
import Camera from 'lucide-react-native/icons/camera';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useAccount, useMe, useServices } from '../../sync/context';
import { Button } from '../../ui/button';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useAction } from '../../ui/use-write';
import { keptInWords } from './words';

export default function PrivacyScreen(): ReactNode {
  const { company } = useMe();
  const { api } = useAccount();
  const { files } = useServices();
  const download = useAction(async () => files.handOver(await api(checkInRoutes.exportOwnRecords, {})));

  return (
    <Screen
      title="Privacy"
      footer={<Button kind="primary" icon={Download} label="Export my records" {...download} />}
    >
      <Section
        title="What a check-in keeps"
        note="The export is one file with your check-ins, attendance, shifts, leave, tasks, plans, reports and points. It leaves out the photos."
      >
        <Row
          icon={MapPin}
          title="The time and your position"
          detail="Your position is read only while the Time tab or the check-in camera is on screen, and is sent only with a check-in. It is never read in the background."
        />
        <Row
          icon={Camera}
          title="One photo"
          detail={`People look at it; no program recognises faces. Photos are kept ${keptInWords(company)}.`}
        />
        <Row
          icon={Smartphone}
          title="Which device you used"
          detail="A random number for this device, and whether it is the phone app or a browser."
        />
        <Row
          icon={Eye}
          title="Who sees it"
          detail="You, your manager and the admins see your check-ins. Only your manager and the admins see the photos."
        />
      </Section>
    </Screen>
  );
}
