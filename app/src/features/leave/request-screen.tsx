import { StackActions, useNavigation } from '@react-navigation/native';
import { leaveRoutes } from '@tam/core/leave/contract';
import { spanOf, type LeaveSpan } from '@tam/core/leave/halves';
import { LEAVE_TYPE_NAMES, spanInWords } from '@tam/core/leave/words';
import type { ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useServices } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { Choices } from '../../ui/fields/choice-field';
import { TextField } from '../../ui/fields/text-field';
import { FormScreen } from '../../ui/form';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useForm } from '../../ui/use-form';
import { useSend } from '../../ui/use-write';
import { useShownMember } from '../attendance/use-shown-member';
import { SpanPicker } from './span-picker';
import { usePreview } from './use-preview';

const TYPES = [
  { value: 'annual', label: 'Annual' },
  { value: 'sick', label: 'Sick' },
  { value: 'unpaid', label: 'Unpaid' },
] as const;
const SPAN_FIELDS = ['start', 'end', 'halfStart', 'halfEnd'] as const;

export default function RequestScreen(): ReactNode {
  const navigation = useNavigation();
  const params = useParams();
  const { memberId, isSelf, name } = useShownMember();
  const today = useDate();
  const { device } = useServices();
  const send = useSend();

  const form = useForm(leaveRoutes.requestLeave.body, { type: 'annual', reason: '' }, async (values) => {
    const label = `${LEAVE_TYPE_NAMES[values.type]} for ${spanInWords(spanOf(values))}`;
    await send(leaveRoutes.requestLeave, { ...values, id: device.newId(), memberId }, label);
    navigation.dispatch(StackActions.popTo('Leave', params));
  });
  const span = form.values.start && form.values.end ? spanOf(form.values) : null;
  const preview = usePreview(memberId, form.values.type, span);
  const refusal = SPAN_FIELDS.map((name) => form.field(name).error).find(Boolean);
  const setSpan = (picked: LeaveSpan): void => SPAN_FIELDS.forEach((name) => form.set(name, picked[name]));

  return (
    <FormScreen
      title={isSelf ? 'Ask for leave' : `Leave for ${name}`}
      subtitle={span ? spanInWords(span, today) : undefined}
      form={form}
      submitLabel="Send request"
    >
      <Stack gap="sm">
        <Choices options={TYPES} {...form.field('type')} />
        <SpanPicker memberId={memberId} span={span} onChange={setSpan} />
        <Notice tone={refusal ? 'bad' : preview.tone} text={span && refusal ? refusal : preview.text} />
      </Stack>
      <TextField label="Reason (optional)" hint="Colleagues never see it." {...form.field('reason')} />
    </FormScreen>
  );
}
