import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useIsLargeText } from '@/hooks/useFontScale';
import { InputBox, type InputBoxProps } from './InputBox';
import { RoundButton } from './RoundButton';

interface SearchBoxProps extends Pick<InputBoxProps, 'placeholder' | 'ref'> {
  /** Called once typing pauses. */
  onSearch: (q: string) => void;
}

const DEBOUNCE_MS = 200;
const MAX_QUERY_LENGTH = 120;

export function SearchBox({ onSearch, placeholder, ...input }: SearchBoxProps): ReactElement {
  const isLargeText = useIsLargeText();
  const [typed, setTyped] = useState('');
  const search = useEffectEvent(onSearch);
  useEffect(() => {
    const timer = setTimeout(() => search(typed.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <InputBox
      label="Search"
      icon="search"
      placeholder={isLargeText ? 'Search' : placeholder}
      value={typed}
      onChange={setTyped}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trail={
        typed !== '' && (
          <RoundButton bare icon="cancel" label="Clear" onPress={() => setTyped('')} />
        )
      }
      {...input}
    />
  );
}
