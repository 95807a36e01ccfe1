import './demo.css';

import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';

import { DemoPanel } from './DemoPanel';
import { devDependencies, e2eApiUrl } from './dependencies';
import { fetchDemo } from './devApi';
import { App } from '../src/App';

const devQueryClient = new QueryClient();

export function DevApp() {
  if (e2eApiUrl) return <App dependencies={devDependencies} />;
  return (
    <QueryClientProvider client={devQueryClient}>
      <DemoApp />
    </QueryClientProvider>
  );
}

function DemoApp() {
  // The server starts listening only after it has created the demo data.
  const { data: demo } = useQuery({
    queryKey: ['demo'],
    queryFn: fetchDemo,
    retry: true,
    retryDelay: 1_000,
  });
  if (!demo)
    return <p className="demo-waiting">Waiting for the dev server at {devDependencies.apiUrl}…</p>;
  return (
    <>
      <App dependencies={devDependencies} />
      <DemoPanel demo={demo} />
    </>
  );
}
