import { WEEKDAY_NAMES } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { Inline } from '../layout';
import { Tap } from '../tap';
import { Text } from '../text';
import { RADIUS, space, useColors } from '../theme';
import { toggled } from './choice-field';
import { Field, type FieldProps } from './field';

/** The week on one line. Seven targets fill a small phone, so a border parts them where chips have a gap. */
export function WeekdaysField({ value, onChange, ...frame }: FieldProps<number[]>): ReactNode {
  const { plain, pressed, surface } = useColors();
  const chosen = value ?? [];
  return (
    <Field {...frame}>
      <Inline wrap gap="none">
        {WEEKDAY_NAMES.map((name, index) => {
          const selected = chosen.includes(index + 1);
          return (
            <Tap
              key={name}
              label={name}
              aria-pressed={selected}
              onPress={() => onChange(toggled(chosen, index + 1).sort())}
              style={{
                flexGrow: 1,
                paddingHorizontal: space.xs,
                borderWidth: 1,
                borderRadius: RADIUS + 1,
                borderColor: surface,
                backgroundColor: selected ? plain : pressed,
              }}
            >
              <Text
                center
                variant="small"
                tone={selected ? 'surface' : 'plain'}
                style={{ fontWeight: '600' }}
              >
                {name}
              </Text>
            </Tap>
          );
        })}
      </Inline>
    </Field>
  );
}
