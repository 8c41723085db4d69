import { codeInGroups } from '@tam/core/accounts/input';
import type { ReactNode } from 'react';
import { Text } from '../../ui/text';

/** A code to read out, or to copy by hand. */
export const BigCode = ({ code }: { code: string }): ReactNode => (
  <Text variant="figure" center selectable style={{ letterSpacing: 2 }}>
    {codeInGroups(code)}
  </Text>
);
