import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from './button';
import { Dialog } from './dialog';
import { Inline } from './layout';
import { Text } from './text';

interface Props extends ButtonProps {
  question: string;
  /** What will happen. */
  consequence: string;
  /** The word on the button that goes ahead. The same as `label` unless given. */
  confirmLabel?: string;
}

/** A button that asks before it acts. */
export function ConfirmButton({ question, consequence, confirmLabel, onPress, ...button }: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  function confirm(): void {
    close();
    onPress();
  }
  return (
    <>
      <Button kind="danger" {...button} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog title={question} onClose={close}>
          <Text>{consequence}</Text>
          <Inline wrap>
            <Button grow label="Not now" onPress={close} />
            <Button
              grow
              kind={button.kind === 'primary' ? 'primary' : 'danger'}
              label={confirmLabel ?? button.label}
              onPress={confirm}
            />
          </Inline>
        </Dialog>
      )}
    </>
  );
}
