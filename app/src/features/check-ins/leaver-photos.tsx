import { checkInRoutes } from '@tam/core/check-ins/contract';
import type { ReactNode } from 'react';
import { usePages } from '../../sync/use-read';
import { Button } from '../../ui/button';
import { ConfirmButton } from '../../ui/confirm-button';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { useAction, useSend } from '../../ui/use-write';

function LeaverRow({ memberId, name }: { memberId: string; name: string }): ReactNode {
  const send = useSend();
  const label = `Erase ${name}'s photos`;
  const eraseAction = useAction(() => send(checkInRoutes.eraseMemberPhotos, { id: memberId }, label));
  const consequence = 'They cannot be brought back. The times and places of the check-ins stay.';
  return (
    <Row
      title={name}
      action={
        <ConfirmButton
          label="Erase"
          spokenLabel={label}
          question={`${label}?`}
          consequence={consequence}
          {...eraseAction}
        />
      }
    />
  );
}

/** Lists the deactivated members who still have stored photos, each with an Erase button. */
export function LeaverPhotos(): ReactNode {
  const reading = usePages(checkInRoutes.listLeaverPhotos, {});
  return (
    <Section title="Photos of people who left">
      <Loaded reading={reading}>
        {(leavers) =>
          leavers.length === 0 ? (
            <Row title="None are kept." />
          ) : (
            leavers.map((leaver) => <LeaverRow key={leaver.memberId} {...leaver} />)
          )
        }
      </Loaded>
      {reading.loadMore && <Button kind="quiet" label="Show more" onPress={reading.loadMore} />}
    </Section>
  );
}
