import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText, Column, type Ink, NoticePanel } from '@/components/core';
import { DevicePhoto, PhotoGrid, PhotoTile } from '@/components/photos';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import {
  formOf,
  type LocalPhoto,
  type LocalRecord,
  type RecordState,
} from '@/lib/outbox/local-record';
import { useWorkspace } from '@/lib/workspace';
import { Findings } from './Findings';
import { RecordTitle } from './RecordTitle';
import { UnsentActions } from './UnsentActions';

interface UnsentRecordProps {
  record: LocalRecord;
}

const STATES: Record<RecordState, string> = {
  draft: 'Not saved yet',
  waiting: 'Saved on this device',
  failed: 'Sending failed',
  refused: 'The server refused it',
};

function progressOf({ name, url }: LocalPhoto, uploading: string[]): { caption: string; ink: Ink } {
  if (url) return { caption: 'Sent', ink: 'mint' };
  return uploading.includes(name)
    ? { caption: 'Sending…', ink: 'amber' }
    : { caption: 'To send', ink: 'muted' };
}

/** A record that is still on this device: why, how far each photo has got, and what can be done. */
export function UnsentRecord({ record }: UnsentRecordProps): ReactElement {
  const uploading = useStore(useWorkspace().sender.uploading).names;
  const { time } = useWording();
  const form = formOf(record, useNow());
  const { state, note } = record;
  const hasFailed = state === 'failed' || state === 'refused';
  const detail = note ?? (state === 'waiting' && 'It is sent as soon as there is a connection');

  return (
    <>
      <Column>
        <RecordTitle type={record.type} condition={record.condition} />
        <AppText ink="soft">{time(form.occurredAt)} · You</AppText>
      </Column>
      <NoticePanel
        tone={hasFailed ? 'rose' : 'amber'}
        icon={hasFailed ? 'sync-problem' : 'smartphone'}
        text={[STATES[state], detail].filter(Boolean).join('. ')}
      />
      {state !== 'waiting' && <UnsentActions record={record} />}
      <PhotoGrid>
        {record.photos.map((photo, index) => (
          <PhotoTile key={photo.name} {...progressOf(photo, uploading)}>
            <DevicePhoto name={photo.name} alt={`Unsent photo ${index + 1}`} />
          </PhotoTile>
        ))}
      </PhotoGrid>
      <Findings record={form} />
    </>
  );
}
