import './demo.css';

import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';

import { devAdapters, e2eApiUrl } from './adapters';
import { DemoPanel } from './DemoPanel';
import { fetchDemo } from './devApi';
import { App } from '../src/App';

const devQueryClient = new QueryClient();

export function DevApp() {
  if (e2eApiUrl) return <App adapters={devAdapters} />;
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
    return <p className="demo-waiting">Waiting for the dev server at {devAdapters.apiUrl}…</p>;
  return (
    <>
      <App adapters={devAdapters} />
      <DemoPanel demo={demo} />
    </>
  );
}
