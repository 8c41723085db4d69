import { useNavigation } from '@react-navigation/native';
import type { Stake } from '@tam/core/daily/stakes';
import Flame from 'lucide-react-native/icons/flame';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { messageOf, useAction } from '../../ui/use-write';

interface Props {
  label: string;
  /** What to say once the server has it. */
  confirmation: string;
  stakes: (Stake | null)[];
  disabled?: boolean;
  /** Gives what `useSend` gives. */
  onSubmit: () => Promise<unknown>;
}

/** The button of the plan and of the report, under what tapping it will cost or earn. */
export function SubmitBar({ label, confirmation, stakes, disabled, onSubmit }: Props): ReactNode {
  const navigation = useNavigation();
  const [refusal, setRefusal] = useState<string>();
  const submit = useAction(async () => {
    try {
      if (await onSubmit()) toast(confirmation);
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setRefusal(messageOf(error));
    }
  });
  return (
    <>
      {refusal ? <Notice tone="bad" text={refusal} /> : null}
      {stakes
        .filter((stake) => stake !== null)
        .map(({ good, text }) => (
          <Inline key={text}>
            <Icon glyph={good ? Flame : TriangleAlert} tone={good ? 'good' : 'warn'} size={16} />
            <Text variant="small" tone={good ? 'good' : 'warn'} maxFontSizeMultiplier={1.5}>
              {text}
            </Text>
          </Inline>
        ))}
      <Button kind="primary" label={label} disabled={disabled} {...submit} />
    </>
  );
}
