import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { Button } from '../button';
import { Dialog } from '../dialog';
import { Icon } from '../icon';
import { Stack } from '../layout';
import { Tap } from '../tap';
import { Text } from '../text';
import type { Option } from './choice-field';
import { PickerField, type FieldProps } from './field';
import { TextBox } from './text-field';

const SEARCH_FROM = 9;
const MOST_SHOWN = 60;

const folded = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

interface DialogProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  chosen: readonly unknown[];
  onPick: (value: Value) => void;
  onClose: () => void;
  /** Stays open after a pick. */
  several?: boolean;
}

/** Picks from a list, which can be searched once it is long. */
export function SelectDialog<Value>({
  title,
  options,
  chosen,
  onPick,
  onClose,
  several,
}: DialogProps<Value>): ReactNode {
  const [search, setSearch] = useState('');
  const found = options.filter(({ label, detail = '' }) =>
    folded(`${label} ${detail}`).includes(folded(search)),
  );
  function pick(value: Value): void {
    onPick(value);
    if (!several) onClose();
  }
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={several && <Button kind="primary" label="Done" onPress={onClose} />}
    >
      {options.length >= SEARCH_FROM && (
        <TextBox
          label="Search"
          placeholder="Search"
          autoCorrect={false}
          value={search}
          onChange={setSearch}
        />
      )}
      <Stack gap="none">
        {found.slice(0, MOST_SHOWN).map(({ value, label, detail }) => {
          const selected = chosen.includes(value);
          return (
            <Tap
              key={String(value)}
              label={null}
              aria-pressed={selected}
              accessibilityState={{ selected }}
              onPress={() => pick(value)}
              style={{ flexDirection: 'row', alignItems: 'center', minHeight: 48 }}
            >
              <Stack grow gap="none">
                <Text variant={selected ? 'strong' : 'body'}>{label}</Text>
                {detail ? (
                  <Text variant="small" tone="muted">
                    {detail}
                  </Text>
                ) : null}
              </Stack>
              {selected && <Icon glyph={Check} tone="accent" />}
            </Tap>
          );
        })}
      </Stack>
      {found.length === 0 && <Text tone="muted">Nothing matches.</Text>}
      {found.length > MOST_SHOWN && (
        <Text tone="muted">Search to find the other {found.length - MOST_SHOWN}.</Text>
      )}
    </Dialog>
  );
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...frame
}: FieldProps<Value> & { options: readonly Option<Value>[]; placeholder?: string }): ReactNode {
  return (
    <PickerField
      {...frame}
      text={options.find((option) => option.value === value)?.label}
      dialog={(close) => (
        <SelectDialog
          title={frame.label}
          options={options}
          chosen={[value]}
          onPick={onChange}
          onClose={close}
        />
      )}
    />
  );
}
