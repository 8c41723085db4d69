import { useNavigation } from '@react-navigation/native';
import { leaveRoutes } from '@tam/core/leave/contract';
import { spanOf } from '@tam/core/leave/halves';
import { LEAVE_TYPE_NAMES, spanInWords } from '@tam/core/leave/words';
import { yearOf } from '@tam/core/time/dates';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState, type ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { isPending, type Unsent } from '../../sync/outbox-entries';
import { useDate } from '../../sync/use-now';
import { usePages } from '../../sync/use-read';
import { Button } from '../../ui/button';
import { Empty } from '../../ui/empty';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section, SectionTitle } from '../../ui/section';
import { Tag } from '../../ui/tag';
import { useShownMember } from '../attendance/use-shown-member';
import { Refusals } from '../outbox/refusals';
import { Balance } from './balance';
import { RequestDialog } from './request-dialog';
import { StatusLine } from './status-line';

function UnsentRequests({ memberId, unsent }: { memberId: string; unsent: Unsent[] }): ReactNode {
  const today = useDate();
  const requests = unsent
    .filter((write) => write.route === 'requestLeave')
    .filter((write) => isPending(write) && write.input.memberId === memberId);
  if (requests.length === 0) return null;
  return (
    <Section>
      {requests.map(({ key, input }) => (
        <Row
          key={key}
          title={spanInWords(spanOf(input), today)}
          detail={LEAVE_TYPE_NAMES[input.type]}
          value={<Tag label="Not sent yet" tone="warn" />}
        />
      ))}
    </Section>
  );
}

export default function LeaveScreen(): ReactNode {
  const navigation = useNavigation();
  const params = useParams();
  const { memberId, isSelf, name } = useShownMember();
  const today = useDate();
  const [year, setYear] = useState(yearOf(today));
  const [openId, setOpenId] = useState<string>();
  const requests = usePages(leaveRoutes.listLeaveRequests, { memberId });
  const opened = requests.data?.find(({ id }) => id === openId);

  return (
    <Screen
      title="Leave"
      subtitle={name}
      scroll={false}
      footer={
        <Button
          kind="primary"
          label={isSelf ? 'Ask for leave' : 'Enter leave'}
          onPress={() => navigation.navigate('LeaveRequest', params)}
        />
      }
    >
      <List
        reading={requests}
        keyOf={({ id }) => id}
        header={
          <>
            <Balance memberId={memberId} year={year} onYear={setYear} />
            <Section>
              <Row
                icon={CalendarDays}
                title="Who is off"
                onPress={() => navigation.navigate('LeaveCalendar')}
              />
            </Section>
            <SectionTitle title="Requests" />
            <Refusals
              about={(write) => write.route === 'requestLeave' && write.input.memberId === memberId}
            />
            <UnsentRequests memberId={memberId} unsent={requests.unsent} />
          </>
        }
        row={(request) => (
          <Row
            title={spanInWords(request, today)}
            detail={<StatusLine request={request} />}
            onPress={() => setOpenId(request.id)}
          />
        )}
        empty={<Empty icon={TreePalm} title="No leave yet" text="Requests and their answers show here." />}
      />
      {opened && <RequestDialog request={opened} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
