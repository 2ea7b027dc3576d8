import { screen, waitFor } from 'expo-router/testing-library';
import { queryClient } from '@/lib/api/query-client';
import { allScreens, visitTo } from '../../../e2e/support/screens';
import { launch, openAs, SERVER } from '../support/app';

test.each(allScreens('app'))('%s renders against the real server', async (route) => {
  const { person, url } = await visitTo(SERVER, route);
  const app = await (person ? openAs(person, url) : launch(url));
  await screen.findAllByRole('heading');
  await waitFor(() => {
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.queryAllByRole('progressbar').length).toBe(0);
  });
  expect(app.getPathname()).toBe(url.split('?')[0]);
  expect(screen.queryByText(/^(Something went wrong|This could not be loaded|Offline$)/)).toBeNull();
});
