import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Column, PillButton, RoundButton, Row, SearchBox, SegmentBar } from '@/components/core';
import { TabHeader } from '@/components/shell';
import { measure } from '@/constants/design';
import { type InboxSegment, kindManagedBy } from '@/domain';
import { useShortcuts } from '@/hooks/useShortcuts';
import { type InboxFilter, useInboxCounts } from '@/lib/inbox';
import { useWorkspace } from '@/lib/workspace';
import { FilterSheet } from './FilterSheet';

interface InboxHeaderProps {
  filter: InboxFilter;
  onFilter: (change: Partial<InboxFilter>) => void;
  selecting: boolean;
  onSelecting: (selecting: boolean) => void;
}

const SEGMENT_NAMES: Record<InboxSegment, string> = { new: 'New', needs_driver: 'Needs driver' };

export function InboxHeader({
  filter,
  onFilter,
  selecting,
  onSelecting,
}: InboxHeaderProps): ReactElement {
  const kind = kindManagedBy(useWorkspace().viewer.role);
  const counts = useInboxCounts();
  const search = useRef<TextInput>(null);
  const [filtering, setFiltering] = useState(false);
  useShortcuts({ '/': () => search.current?.focus() });
  const selectable =
    kind === 'yard' && filter.segment === 'new' && (selecting || Boolean(counts.new));
  const countedNoun = counts.new === 1 ? 'order' : 'orders';

  return (
    <TabHeader
      title="Inbox"
      count={counts.new}
      subtitle={counts.new === undefined ? `New ${kind} orders` : `new ${kind} ${countedNoun}`}
      action={
        selectable && (
          <PillButton
            look="link"
            icon={selecting ? 'close' : 'checklist'}
            label={selecting ? 'Cancel' : 'Select'}
            onPress={() => onSelecting(!selecting)}
          />
        )
      }
    >
      <Row>
        <Column fill>
          <SearchBox
            ref={search}
            placeholder="Container or customer"
            onSearch={(q) => onFilter({ q })}
          />
        </Column>
        <RoundButton
          icon="tune"
          label="Sort and filter"
          size={measure.field}
          count={[filter.opType, filter.containerType].filter(Boolean).length}
          onPress={() => setFiltering(true)}
        />
      </Row>
      <SegmentBar
        names={SEGMENT_NAMES}
        counts={counts}
        value={filter.segment}
        onChange={(segment) => onFilter({ segment })}
      />
      {filtering && (
        <FilterSheet view={filter} onChange={onFilter} onClose={() => setFiltering(false)} />
      )}
    </TabHeader>
  );
}
