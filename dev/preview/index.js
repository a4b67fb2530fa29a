import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { PreviewPage } from './panel/PreviewPage';

// The server is local, so queries also run when the computer has no connection.
const queryClient = new QueryClient({ defaultOptions: { queries: { networkMode: 'always' } } });

createRoot(document.getElementById('root')).render(
  <QueryClientProvider client={queryClient}>
    <PreviewPage />
  </QueryClientProvider>,
);
