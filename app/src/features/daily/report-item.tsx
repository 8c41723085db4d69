import { LONGEST_NOTE, type Answer } from '@tam/core/daily/contract';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { Chip, Chips } from '../../ui/chip';
import { TextBox } from '../../ui/fields/text-field';
import { Text } from '../../ui/text';
import { CheckRow } from './check-row';

const REASONS = ['No time', 'Blocked', 'Other work'];

interface Props {
  title: string;
  answer: Answer;
  /** False for a task that the member cancelled or gave away. */
  canBeDone: boolean;
  onChange: (change: Partial<Answer>) => void;
}

export function ReportItem({ title, answer: { done, note }, canBeDone, onChange }: Props): ReactNode {
  const [noting, setNoting] = useState(false);
  const isReason = REASONS.includes(note ?? '');
  const hasNoteBox = noting || (Boolean(note) && !isReason);
  const state = (
    <Text variant="small" tone={done ? 'good' : 'muted'}>
      {done ? 'Done' : canBeDone ? 'Not done' : 'Not done: it was cancelled or given away'}
    </Text>
  );
  return (
    <CheckRow
      title={title}
      means="done"
      detail={state}
      value={done}
      disabled={!canBeDone}
      onChange={(value) => onChange({ done: value, ...(isReason && { note: '' }) })}
      action={
        !hasNoteBox && (
          <IconButton
            label={`Add a note on ${title}`}
            icon={MessageSquarePlus}
            tone="muted"
            onPress={() => setNoting(true)}
          />
        )
      }
    >
      {(hasNoteBox || !done) && (
        <>
          {!done && (!note || isReason) && (
            <Chips>
              {REASONS.map((reason) => (
                <Chip
                  key={reason}
                  label={reason}
                  selected={reason === note}
                  onPress={() => onChange({ note: reason === note ? '' : reason })}
                />
              ))}
            </Chips>
          )}
          {hasNoteBox && (
            <TextBox
              label={`Note on ${title}`}
              placeholder={done ? 'Note' : 'What held it up?'}
              autoFocus={noting}
              multiline
              maxLength={LONGEST_NOTE}
              value={note}
              onFocus={() => setNoting(true)}
              onChange={(text) => onChange({ note: text })}
            />
          )}
        </>
      )}
    </CheckRow>
  );
}
