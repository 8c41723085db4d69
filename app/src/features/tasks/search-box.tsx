import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { TextBox } from '../../ui/fields/text-field';
import { Inline } from '../../ui/layout';

const PAUSE_MS = 250;

/** Searches whenever the typing pauses. */
export function SearchBox({ onSearch }: { onSearch: (words: string) => void }): ReactNode {
  const [typed, setTyped] = useState('');
  useEffect(() => {
    const pause = setTimeout(() => onSearch(typed.trim()), typed ? PAUSE_MS : 0);
    return () => clearTimeout(pause);
  }, [typed, onSearch]);

  return (
    <Inline gap="none">
      <TextBox
        grow
        label="Search tasks"
        placeholder="Search tasks"
        enterKeyHint="search"
        autoCorrect={false}
        maxLength={200}
        value={typed}
        onChange={setTyped}
      />
      {typed !== '' && <IconButton label="Clear search" icon={X} onPress={() => setTyped('')} />}
    </Inline>
  );
}
