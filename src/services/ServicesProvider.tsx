import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider as StoreProvider } from 'react-redux';

import type { ApiClient } from './apiClient';
import type { AppServices } from './appServices';
import type { UserServices } from './userServices';

const AppServicesContext = createContext<AppServices | null>(null);
const UserServicesContext = createContext<UserServices | null>(null);

interface ProviderProps<Services> {
  services: Services;
  children: ReactNode;
}

export function AppServicesProvider({
  services,
  children,
}: ProviderProps<AppServices>): ReactElement {
  return (
    <AppServicesContext value={services}>
      <StoreProvider store={services.store}>
        <I18nextProvider i18n={services.i18n}>{children}</I18nextProvider>
      </StoreProvider>
    </AppServicesContext>
  );
}

export function UserServicesProvider({
  services,
  children,
}: ProviderProps<UserServices>): ReactElement {
  return (
    <UserServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        {children}
      </QueryClientProvider>
    </UserServicesContext>
  );
}

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (services === null) {
    throw new Error('useAppServices requires an AppServicesProvider ancestor');
  }
  return services;
}

export function useUserServices(): UserServices {
  const services = use(UserServicesContext);
  if (services === null) {
    throw new Error('useUserServices requires a signed-in user');
  }
  return services;
}

export function useApi(): ApiClient {
  return useUserServices().api;
}
