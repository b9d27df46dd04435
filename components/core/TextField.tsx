import { type ReactElement, useState } from 'react';
import { characterCount, LIMITS } from '@/domain';
import { Glyph } from './Glyph';
import { InputBox, type InputBoxProps } from './InputBox';
import { RoundButton } from './RoundButton';
import { Section } from './Section';

interface TextFieldProps extends Omit<InputBoxProps, 'trail'> {
  problem?: string;
  hint?: string;
  optional?: boolean;
  /** Shows a tick. */
  valid?: boolean;
  secret?: boolean;
}

/** A field under its label. One of several lines counts its characters, and never cuts them off. */
export function TextField({
  problem,
  hint,
  optional,
  valid,
  secret,
  ...input
}: TextFieldProps): ReactElement {
  const [shown, setShown] = useState(false);
  const asides = [
    optional && 'Optional',
    input.multiline && `${characterCount(input.value)}/${LIMITS.textLength}`,
  ];
  const trail = secret ? (
    <RoundButton
      bare
      icon={shown ? 'visibility-off' : 'visibility'}
      label={shown ? 'Hide what I type' : 'Show what I type'}
      onPress={() => setShown(!shown)}
    />
  ) : (
    valid && <Glyph name="check-circle" ink="mint" />
  );

  return (
    <Section
      label={input.label}
      aside={asides.filter(Boolean).join(' · ')}
      hint={hint}
      problem={problem}
    >
      <InputBox
        error={Boolean(problem)}
        trail={trail}
        {...(secret && { secureTextEntry: !shown, autoCapitalize: 'none', autoCorrect: false })}
        {...input}
      />
    </Section>
  );
}
