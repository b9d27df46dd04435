import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';
import { PillButton } from './PillButton';
import { Row } from './Row';

interface DiscardPromptProps {
  onKeep: () => void;
  onDiscard: () => void;
}

const QUESTION = 'Discard what you entered?';

/** Confirms closing a sheet with unsaved input. It is inline, so no second modal is presented. */
export function DiscardPrompt({ onKeep, onDiscard }: DiscardPromptProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(QUESTION), []);

  return (
    <>
      <AppText variant="subheading" role="alert" centred>
        {QUESTION}
      </AppText>
      <Row wrap>
        <PillButton grow look="plain" label="Keep editing" onPress={onKeep} />
        <PillButton grow look="danger" label="Discard" onPress={onDiscard} />
      </Row>
    </>
  );
}
