import { accountRoutes } from '@tam/core/accounts/contract';
import { inviteLink } from '@tam/core/accounts/invite';
import { companyRoutes } from '@tam/core/company/contract';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { Share } from 'react-native';
import { useAccount, useMe, useServices } from '../../sync/context';
import { useRead } from '../../sync/use-read';
import { Button } from '../../ui/button';
import { ConfirmButton } from '../../ui/confirm-button';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { useAction, useSend } from '../../ui/use-write';
import { BigCode } from './big-code';
import { QrCode } from './qr-code';

const ON_THIS_COMPUTER = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])[:/]/;

export default function InviteScreen(): ReactNode {
  const { device } = useServices();
  const { url } = useAccount();
  const { name, inviteCode = '' } = useMe().company;
  const send = useSend();
  const link = inviteLink(useRead(accountRoutes.getServerInfo, {}).data?.publicUrl ?? url, inviteCode);
  const rotate = useAction(() => send(companyRoutes.rotateInviteCode, {}, 'Replace the invite code'));
  const copy = useAction(() => device.copyText(link).then(() => toast('Link copied.')));
  const share = useAction(() => Share.share({ message: `Join ${name}: ${link}` }));
  const handOver =
    device.kind === 'phone'
      ? { icon: Share2, label: 'Share link', ...share }
      : { icon: Copy, label: 'Copy link', ...copy };

  return (
    <Screen title="Invite people" footer={<Button kind="primary" {...handOver} />}>
      <Section
        padded
        note="Whoever scans this, opens the link or types the code joins as an employee. You are told each time."
      >
        <QrCode text={link} label="QR code of the invite link" />
        <BigCode code={inviteCode} />
        <Text variant="small" tone="muted" center selectable>
          {link}
        </Text>
      </Section>
      {ON_THIS_COMPUTER.test(link) && (
        <Notice
          tone="warn"
          text="This link works only on this computer. For one that phones can use, open the app at the server's public address."
        />
      )}
      <ConfirmButton
        kind="secondary"
        label="Replace the code"
        question="Replace the invite code?"
        consequence="The old code, link and QR code stop working. People who have joined stay."
        confirmLabel="Replace"
        {...rotate}
      />
    </Screen>
  );
}
