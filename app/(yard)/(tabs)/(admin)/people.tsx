import { type ReactElement, useState } from 'react';
import { PersonCard, RoleSheet } from '@/components/admin';
import { PagedList, Screen, SearchBox } from '@/components/core';
import { TabHeader } from '@/components/shell';
import type { User } from '@/domain';
import { usePeople } from '@/lib/people';
import { itemsOf } from '@/lib/query-cache';

export default function PeopleRoute(): ReactElement {
  const [q, setQ] = useState('');
  const [selectedUser, setSelectedUser] = useState<User | null>(null);
  const query = usePeople(q);
  return (
    <Screen tab>
      <TabHeader title="People" subtitle="Staff sign up, you give the role">
        <SearchBox placeholder="Name, email or phone" onSearch={setQ} />
      </TabHeader>
      <PagedList
        query={query}
        items={itemsOf(query)}
        renderItem={({ item }) => (
          <PersonCard person={item} onPress={() => setSelectedUser(item)} />
        )}
        empty={{
          icon: 'person-search',
          title: 'No matches',
          text: 'People show here once they have created an account.',
        }}
      />
      {selectedUser && <RoleSheet person={selectedUser} onClose={() => setSelectedUser(null)} />}
    </Screen>
  );
}
