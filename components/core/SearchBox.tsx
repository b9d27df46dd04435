import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { InputBox, type InputBoxProps } from './InputBox';
import { RoundButton } from './RoundButton';

interface SearchBoxProps extends Pick<InputBoxProps, 'placeholder' | 'ref'> {
  /** Called once typing pauses. */
  onSearch: (q: string) => void;
}

const PAUSE = 200;
const LONGEST_SEARCH = 120;

export function SearchBox({ onSearch, ...input }: SearchBoxProps): ReactElement {
  const [typed, setTyped] = useState('');
  const search = useEffectEvent(onSearch);
  useEffect(() => {
    const timer = setTimeout(() => search(typed.trim()), PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <InputBox
      label="Search"
      icon="search"
      value={typed}
      onChange={setTyped}
      maxLength={LONGEST_SEARCH}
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
