import type { ReactElement } from 'react';
import { PagedList, Screen } from '@/components/core';
import { JobCard } from '@/components/jobs';
import { TabHeader } from '@/components/shell';
import { useJobs } from '@/lib/orders';
import { itemsOf } from '@/lib/query-cache';

export default function JobsRoute(): ReactElement {
  const query = useJobs();
  const jobs = itemsOf(query);
  return (
    <Screen tab>
      <TabHeader
        title="Jobs"
        count={query.data && `${jobs.length}${query.hasNextPage ? '+' : ''}`}
        subtitle={query.data ? 'to do, earliest first' : 'Earliest first'}
      />
      <PagedList
        query={query}
        items={jobs}
        renderItem={({ item }) => <JobCard order={item} />}
        empty={{
          icon: 'assignment-turned-in',
          title: 'No jobs right now',
          text: 'When a manager assigns you one, it appears here at once.',
        }}
      />
    </Screen>
  );
}
