import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { homeOf } from '@/lib/navigation';
import { useWorkspace } from '@/lib/workspace';

export default function HomeRoute(): ReactElement {
  return <Redirect href={homeOf(useWorkspace().viewer.role)} />;
}
