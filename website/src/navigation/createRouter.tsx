import { itemStatusSchema } from '@vitrine/domain';
import { lazy } from 'react';
import { createBrowserRouter, Navigate, type RouteObject } from 'react-router';
import { RootLayout } from '../layout/RootLayout';
import { AddDollPage } from '../pages/AddDollPage/AddDollPage';
import { CollectionPage } from '../pages/CollectionPage/CollectionPage';
import { CrashPage, RootCrashPage } from '../pages/CrashPage/CrashPage';
import { InsightsPage } from '../pages/InsightsPage/InsightsPage';
import { NotFoundPage } from '../pages/NotFoundPage/NotFoundPage';
import { SettingsPage } from '../pages/SettingsPage/SettingsPage';
import { createAddDollUrl, createListUrl } from './urls';

// Loaded on demand, because it holds the spreadsheet parsers.
const ImportPage = lazy(async () => ({
  default: (await import('../pages/ImportPage/ImportPage')).ImportPage,
}));

const PAGE_ROUTES: RouteObject[] = [
  { index: true, element: <Navigate to={createListUrl('owned')} replace /> },
  ...itemStatusSchema.options.flatMap((status) => [
    { path: createListUrl(status), element: <CollectionPage key={status} status={status} /> },
    { path: createAddDollUrl(status), element: <AddDollPage status={status} /> },
  ]),
  { path: '/insights', element: <InsightsPage /> },
  { path: '/settings', element: <SettingsPage /> },
  { path: '/import', element: <ImportPage /> },
  { path: '*', element: <NotFoundPage /> },
];

export function createRouter(signIn: () => Promise<boolean>) {
  return createBrowserRouter([
    {
      element: <RootLayout signIn={signIn} />,
      errorElement: <RootCrashPage />,
      children: [{ errorElement: <CrashPage />, children: PAGE_ROUTES }],
    },
  ]);
}
