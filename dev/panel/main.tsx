import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {createRoot} from 'react-dom/client';
import Preview from './Preview';

const queryClient = new QueryClient({
    // The dev server is on loopback, which answers with no network.
    defaultOptions: {queries: {networkMode: 'always'}, mutations: {networkMode: 'always'}},
});

createRoot(document.getElementById('root') as HTMLElement).render(
    <QueryClientProvider client={queryClient}>
        <Preview />
    </QueryClientProvider>,
);
